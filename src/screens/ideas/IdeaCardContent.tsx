import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Badge from '../../components/Badge';
import { createPicturedIdea } from '../../components/illustration/mealArtwork';
import MealThumbnail from '../../components/illustration/MealThumbnail';
import { useIsNarrowScreen } from '../../components/layout/useIsNarrowScreen';
import Typography from '../../components/Typography';
import type { Idea } from '../../domain/ideas/types';
import { formatIdeaSummary } from '../../domain/planning/nightDetail';
import { useThumbnailSize } from './useThumbnailSize';

const MAX_NAMED_OMISSION_COUNT = 2;

function formatUsage({ items, omittedItems }: Idea): string {
  if (omittedItems.length > MAX_NAMED_OMISSION_COUNT) {
    return `Uses ${items.length} of ${items.length + omittedItems.length}`;
  }
  if (omittedItems.length > 0) {
    return `Without ${omittedItems.map(item => item.label).join(' or ')}`;
  }
  return (
    { 1: 'Uses it all', 2: 'Uses both' }[items.length] ??
    `Uses all ${items.length}`
  );
}

function IdeaCardContent({ idea }: { idea: Idea }): ReactElement {
  const isNarrowScreen = useIsNarrowScreen();
  const thumbnailSize = useThumbnailSize();
  return (
    <>
      <MealThumbnail meal={createPicturedIdea(idea)} size={thumbnailSize} />
      <View className="flex-1 gap-1">
        <Typography variant={isNarrowScreen ? 'subheading' : 'heading'}>
          {idea.title}
        </Typography>
        <Typography variant="caption" color="textSecondary">
          {formatIdeaSummary(idea)}
        </Typography>
        <View className="items-start pt-0.5">
          <Badge
            tone={idea.omittedItems.length === 0 ? 'success' : 'neutral'}
            label={formatUsage(idea)}
          />
        </View>
      </View>
    </>
  );
}

export default memo(IdeaCardContent);
