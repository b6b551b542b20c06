import type { ReactElement } from 'react';
import { View } from 'react-native';
import MealThumbnail from '../illustration/MealThumbnail';
import { useIsNarrowScreen } from '../layout/useIsNarrowScreen';
import Typography from '../Typography';
import type { WeekCardNight } from './WeekCardRow';

/** A week as seven thumbnails, followed by its meal names. */
export default function WeekStrip({
  nights,
}: {
  nights: WeekCardNight[];
}): ReactElement {
  const size = useIsNarrowScreen() ? 33 : 41;
  const mealNames = nights.flatMap(night => night.mealName ?? []);

  return (
    <View className="gap-2.5">
      <View aria-hidden className="flex-row justify-between">
        {nights.map(night => (
          <View key={night.dayLabel} className="items-center gap-1">
            <Typography variant="tabLabel" color="textSecondary">
              {night.dayLabel.slice(0, 3)}
            </Typography>
            {night.status === 'empty' ? (
              <View
                className="rounded-control border-[1.5px] border-dashed border-border"
                style={{ width: size, height: size }}
              />
            ) : (
              <MealThumbnail meal={night} size={size} />
            )}
          </View>
        ))}
      </View>
      {mealNames.length > 0 && (
        <Typography variant="caption" color="textSecondary" numberOfLines={2}>
          {mealNames.join(', ')}
        </Typography>
      )}
    </View>
  );
}
