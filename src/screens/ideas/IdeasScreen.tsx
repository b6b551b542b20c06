import Leaf from 'lucide-react-native/icons/leaf';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import Chip from '../../components/Chip';
import ScrollContent from '../../components/layout/ScrollContent';
import StackScreenLayout from '../../components/layout/StackScreenLayout';
import { useIsNarrowScreen } from '../../components/layout/useIsNarrowScreen';
import SegmentedControl from '../../components/SegmentedControl';
import { getConfirmedItems } from '../../domain/confirmation/rows';
import { generateIdeas } from '../../domain/ideas/generateIdeas';
import { MAX_MINUTES_OPTIONS } from '../../domain/ideas/types';
import type { StackRouteProps } from '../../navigation/routes';
import { useStores } from '../../stores/StoresContext';
import IdeaCard from './IdeaCard';
import ItemAvatars from './ItemAvatars';
import NoIdeasPanel from './NoIdeasPanel';
import StyleChips from './StyleChips';
import { useIdeaFilters } from './useIdeaFilters';

const TIME_SEGMENTS = MAX_MINUTES_OPTIONS.map(minutes => ({
  value: minutes,
  label: `${minutes} min`,
  unselectedLabel: String(minutes),
}));

export default function IdeasScreen({
  navigation,
}: StackRouteProps<'Ideas'>): ReactElement {
  const rows = useStore(useStores().scanSession, session => session.rows);
  const { filters, customStyles, setFilters } = useIdeaFilters();
  const isNarrowScreen = useIsNarrowScreen();
  const items = useMemo(() => getConfirmedItems(rows), [rows]);
  const ideas = useMemo(() => generateIdeas(items, filters), [items, filters]);

  return (
    <StackScreenLayout
      title="Dinner ideas"
      actions={<ItemAvatars items={items} />}
    >
      <ScrollContent>
        <StyleChips
          selectedStyle={filters.style}
          customStyles={customStyles}
          onSelect={style => setFilters({ ...filters, style })}
        />
        <View className="flex-row flex-wrap gap-1.5">
          <SegmentedControl<number>
            label="Longest cooking time"
            segments={TIME_SEGMENTS}
            value={filters.maxMinutes}
            onChange={maxMinutes => setFilters({ ...filters, maxMinutes })}
            isCompact
            className="grow"
          />
          <Chip
            role="switch"
            label="Vegetarian"
            icon={isNarrowScreen ? undefined : Leaf}
            isSelected={filters.vegetarian}
            onPress={() =>
              setFilters({ ...filters, vegetarian: !filters.vegetarian })
            }
          />
        </View>
        {ideas.map((idea, rank) => (
          // Keyed by rank, so that a filter change updates the cards instead of remounting them.
          <IdeaCard
            key={rank}
            idea={idea}
            onPress={() => navigation.navigate('IdeaDetail', { idea })}
          />
        ))}
        {ideas.length === 0 && (
          <NoIdeasPanel
            items={items}
            filters={filters}
            onChangeFilters={setFilters}
          />
        )}
      </ScrollContent>
    </StackScreenLayout>
  );
}
