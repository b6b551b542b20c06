import type { ReactElement } from 'react';
import Card from '../../components/Card';
import ScrollContent from '../../components/layout/ScrollContent';
import StackScreenLayout from '../../components/layout/StackScreenLayout';
import { getConfirmedItems } from '../../domain/confirmation/rows';
import { useDeferredWhilePreloaded } from '../../hooks/preloading/useDeferredWhilePreloaded';
import { useScreenPreload } from '../../hooks/preloading/useScreenPreload';
import type { StackRouteProps } from '../../navigation/routes';
import FilterRow from './FilterRow';
import IdeaCardContent from './IdeaCardContent';
import ItemAvatars from './ItemAvatars';
import NoIdeasPanel from './NoIdeasPanel';
import StyleChips from './StyleChips';
import { useIdeaFilters } from './useIdeaFilters';
import { useIdeas } from './useIdeas';

export default function IdeasScreen({
  navigation,
  route,
}: StackRouteProps<'Ideas'>): ReactElement {
  const rows = useDeferredWhilePreloaded(route.params.rows);
  const { filters, customStyles, updateFilters } = useIdeaFilters();
  const items = getConfirmedItems(rows);
  const ideas = useIdeas(items, filters);

  useScreenPreload(
    ideas.length > 0
      ? [{ name: 'IdeaDetail', params: { idea: ideas[0] } }]
      : [],
  );

  return (
    <StackScreenLayout
      title="Dinner ideas"
      actions={<ItemAvatars items={items} />}
    >
      <ScrollContent>
        <StyleChips
          selectedStyle={filters.style}
          customStyles={customStyles}
          onChange={updateFilters}
        />
        <FilterRow
          maxMinutes={filters.maxMinutes}
          vegetarian={filters.vegetarian}
          onChange={updateFilters}
        />
        {ideas.map((idea, rank) => (
          // Keyed by rank, so that a filter change updates the cards instead of remounting them.
          <Card
            key={rank}
            className="flex-row items-center gap-3.5 p-2.5"
            onPress={() => navigation.navigate('IdeaDetail', { idea })}
          >
            <IdeaCardContent idea={idea} />
          </Card>
        ))}
        {ideas.length === 0 && (
          <NoIdeasPanel
            items={items}
            filters={filters}
            onChangeFilters={updateFilters}
          />
        )}
      </ScrollContent>
    </StackScreenLayout>
  );
}
