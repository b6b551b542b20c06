import { type ReactElement, useDeferredValue } from 'react';
import { ScrollView, View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { getMealTint } from '../../components/illustration/mealArtwork';
import MealPicture from '../../components/illustration/MealPicture';
import type { PressHandler } from '../../components/PressTarget';
import Typography from '../../components/Typography';
import type { FavouriteWithIdea, Meal } from '../../domain/planning/types';
import { CONSTRAINED_FONT_SCALES } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const MAX_CARD_COUNT = 8;
/** Fills the widest phone. The other cards follow in a background render. */
const INITIAL_CARD_COUNT = 3;

interface FavouriteCarouselProps {
  favourites: FavouriteWithIdea[];
  onSelect(meal: Meal): void;
  onSeeAll: PressHandler;
}

/** The newest favourites as a row of cards. */
export default function FavouriteCarousel({
  favourites,
  onSelect,
  onSeeAll,
}: FavouriteCarouselProps): ReactElement {
  const { colors } = useTheme();
  const cardCount = useDeferredValue(MAX_CARD_COUNT, INITIAL_CARD_COUNT);
  return (
    <View className="-my-2">
      <View className="flex-row items-center justify-between gap-3">
        <Typography role="heading" variant="label" className="shrink">
          Pick from favourites
        </Typography>
        <Button label="See all" variant="text" onPress={onSeeAll} />
      </View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        className="-mx-gutter"
      >
        <View className="flex-row gap-2.5 px-gutter pb-3">
          {favourites.slice(0, cardCount).map(({ id, name, idea }) => {
            const meal = { status: 'meal', mealName: name, idea } as const;
            return (
              <Card
                key={id}
                className="w-36"
                onPress={() => onSelect({ name, idea })}
              >
                <View
                  className="items-center rounded-t-card py-1.5"
                  style={{ backgroundColor: colors[getMealTint(meal)] }}
                >
                  <MealPicture {...meal} size={72} />
                </View>
                <Typography
                  variant="captionBold"
                  numberOfLines={3}
                  maxFontSizeMultiplier={CONSTRAINED_FONT_SCALES.compactText}
                  className="mx-2.5 my-2"
                >
                  {name}
                </Typography>
              </Card>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
