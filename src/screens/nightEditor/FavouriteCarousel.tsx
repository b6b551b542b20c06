import { type ReactElement, useDeferredValue } from 'react';
import { ScrollView, View } from 'react-native';
import Button from '../../components/Button';
import type { PressHandler } from '../../components/PressTarget';
import Typography from '../../components/Typography';
import type { FavouriteWithIdea, Meal } from '../../domain/planning/types';
import FavouriteCard from './FavouriteCard';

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
          {favourites.slice(0, cardCount).map(favourite => (
            <FavouriteCard
              key={favourite.id}
              favourite={favourite}
              onSelect={onSelect}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
