import type { ReactElement } from 'react';
import { View } from 'react-native';
import FoodIcon from '../../components/illustration/FoodIcon';
import { useIsNarrowScreen } from '../../components/layout/useIsNarrowScreen';
import Typography from '../../components/Typography';
import { getItemFood } from '../../domain/foods/items';
import type { ConfirmedItem } from '../../domain/foods/types';

const AVATAR_CLASSES =
  '-ml-2 h-8 w-8 items-center justify-center rounded-full border border-border bg-surface';

/** A decorative row of the confirmed foods. */
export default function ItemAvatars({
  items,
}: {
  items: ConfirmedItem[];
}): ReactElement {
  const slotCount = useIsNarrowScreen() ? 2 : 4;
  const visibleItems =
    items.length > slotCount ? items.slice(0, slotCount - 1) : items;
  const hiddenCount = items.length - visibleItems.length;

  return (
    <View aria-hidden className="flex-row">
      {visibleItems.map((item, index) => (
        <View key={index} className={AVATAR_CLASSES}>
          <FoodIcon food={getItemFood(item)} size={20} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View className={AVATAR_CLASSES}>
          <Typography variant="tabLabel">{`+${hiddenCount}`}</Typography>
        </View>
      )}
    </View>
  );
}
