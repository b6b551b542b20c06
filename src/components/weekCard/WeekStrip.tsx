import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getNightTitle } from '../../domain/planning/nights';
import MealThumbnail from '../illustration/MealThumbnail';
import { useIsNarrowScreen } from '../layout/useIsNarrowScreen';
import Typography from '../Typography';
import type { WeekCardNight } from './WeekCardRow';

/** A week as seven thumbnails, followed by the titles of its planned nights. */
export default function WeekStrip({
  nights,
}: {
  nights: WeekCardNight[];
}): ReactElement {
  const size = useIsNarrowScreen() ? 33 : 41;
  const plannedNights = nights.filter(night => night.status !== 'empty');

  return (
    <View className="gap-2.5">
      <View aria-hidden className="flex-row justify-between">
        {nights.map(night => (
          <View key={night.dayLabel} className="items-center gap-1">
            <Typography
              variant="tabLabel"
              color="textSecondary"
              maxFontSizeMultiplier={1.2}
            >
              {night.dayLabel.slice(0, 3)}
            </Typography>
            {night.status === 'empty' ? (
              <View
                className="rounded-control border-[1.5px] border-dashed border-border"
                style={{ width: size, height: size }}
              />
            ) : (
              <MealThumbnail {...night} size={size} />
            )}
          </View>
        ))}
      </View>
      <Typography variant="caption" color="textSecondary" numberOfLines={2}>
        {plannedNights.map(getNightTitle).join(' · ')}
      </Typography>
    </View>
  );
}
