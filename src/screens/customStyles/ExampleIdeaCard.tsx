import clsx from 'clsx';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import { createPicturedIdea } from '../../components/illustration/mealArtwork';
import MealThumbnail from '../../components/illustration/MealThumbnail';
import { useIsNarrowScreen } from '../../components/layout/useIsNarrowScreen';
import Typography from '../../components/Typography';
import {
  type CustomStyleFields,
  seasoningsTextSchema,
} from '../../domain/ideas/customStyleSchema';
import { formatBasicAmount } from '../../domain/ideas/labels';
import { generateExampleIdea } from './exampleIdea';

/** Above this font scale the text needs the card's full width. */
const MAX_ROW_FONT_SCALE = 1.4;

/** A real idea in the style that is being edited. */
function ExampleIdeaCard({
  seasonings: seasoningsText,
  method,
}: Omit<CustomStyleFields, 'name'>): ReactElement | null {
  const thumbnailSize = useIsNarrowScreen() ? 72 : 96;
  const isRow = useWindowDimensions().fontScale <= MAX_ROW_FONT_SCALE;
  const seasonings = seasoningsTextSchema.safeParse(seasoningsText).data ?? [];
  const idea = generateExampleIdea({ seasonings, method });
  const seasoningBasic = idea?.basics.find(({ name }) => name === 'seasoning');
  if (!idea || !seasoningBasic) {
    return null;
  }

  const seasoningLabel =
    seasonings.length > 0 ? idea.seasoningLabel : 'Your seasonings';
  return (
    <Card
      className={clsx('gap-3.5', isRow ? 'flex-row items-center p-2.5' : 'p-4')}
    >
      <MealThumbnail meal={createPicturedIdea(idea)} size={thumbnailSize} />
      <View className={clsx('items-start gap-1', isRow && 'flex-1')}>
        <Typography variant="overline" color="accent">
          For example
        </Typography>
        <Typography variant="subheading">{idea.title}</Typography>
        <Typography variant="caption" color="textSecondary">
          {`${seasoningLabel} · ${formatBasicAmount(seasoningBasic)}`}
        </Typography>
        {!idea.vegetarian && <Badge tone="warning" label="Not vegetarian" />}
      </View>
    </Card>
  );
}

export default memo(ExampleIdeaCard);
