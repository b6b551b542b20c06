import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import Button from '../../components/Button';
import OffscreenContent from '../../components/OffscreenContent';
import Typography from '../../components/Typography';
import type { FavouriteWithIdea, Meal } from '../../domain/planning/types';
import FavouriteCard from './FavouriteCard';
import { useFavouritePicker } from './useFavouritePicker';

const MAX_CARD_COUNT = 8;
/** Fills the widest phone. */
const INITIAL_CARD_COUNT = 3;

interface FavouriteCarouselProps {
  favourites: FavouriteWithIdea[];
  onSelect(meal: Meal): void;
}

/** The newest favourites as a row of cards. */
export default function FavouriteCarousel({
  favourites,
  onSelect,
}: FavouriteCarouselProps): ReactElement {
  const pickFavourite = useFavouritePicker(favourites);
  const cards = favourites
    .slice(0, MAX_CARD_COUNT)
    .map(favourite => (
      <FavouriteCard
        key={favourite.id}
        favourite={favourite}
        onSelect={onSelect}
      />
    ));

  return (
    <View className="-my-2">
      <View className="flex-row items-center justify-between gap-3">
        <Typography role="heading" variant="label" className="shrink">
          Pick from favourites
        </Typography>
        <Button
          label="See all"
          variant="text"
          onPress={() => pickFavourite('Pick a meal', onSelect)}
        />
      </View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        className="-mx-gutter"
      >
        <View className="flex-row gap-2.5 px-gutter pb-3">
          {cards.slice(0, INITIAL_CARD_COUNT)}
          <OffscreenContent>{cards.slice(INITIAL_CARD_COUNT)}</OffscreenContent>
        </View>
      </ScrollView>
    </View>
  );
}
