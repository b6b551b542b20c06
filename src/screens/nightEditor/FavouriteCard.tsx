import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Card from '../../components/Card';
import {
  createPicturedMeal,
  getMealTint,
} from '../../components/illustration/mealArtwork';
import MealPicture from '../../components/illustration/MealPicture';
import Typography from '../../components/Typography';
import type { Meal } from '../../domain/planning/types';
import { CONSTRAINED_FONT_SCALES } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface FavouriteCardProps {
  favourite: Meal;
  onSelect(meal: Meal): void;
}

function FavouriteCard({
  favourite: { name, idea },
  onSelect,
}: FavouriteCardProps): ReactElement {
  const { colors } = useTheme();
  const meal = createPicturedMeal({ name, idea });
  return (
    <Card className="w-36" onPress={() => onSelect({ name, idea })}>
      <View
        className="h-[84px] items-center justify-center rounded-t-card"
        style={{ backgroundColor: colors[getMealTint(meal)] }}
      >
        <MealPicture meal={meal} size={72} />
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
}

export default memo(FavouriteCard);
