import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import Chip from '../../components/Chip';
import Icon from '../../components/Icon';
import FoodIcon from '../../components/illustration/FoodIcon';
import { formatQuickItem } from '../../domain/confirmation/quickItems';
import { isSameFoodAndState } from '../../domain/confirmation/rows';
import { getItemFood } from '../../domain/foods/items';
import type { ConfirmedItem } from '../../domain/foods/types';
import { useStores } from '../../stores/StoresContext';
import { useRowActions } from './useRowActions';

const ICON_SIZE = 22;

/** An added food's chip keeps its position and is disabled, so a double tap adds it once. */
function QuickItemChip({ item }: { item: ConfirmedItem }): ReactElement {
  const { addItem } = useRowActions();
  const isAdded = useStore(useStores().scanSession, ({ rows }) =>
    rows.some(row => row.isChecked && isSameFoodAndState(row.item, item)),
  );

  return (
    <Chip
      label={formatQuickItem(item)}
      leading={
        isAdded ? (
          <Icon icon={Check} size={ICON_SIZE} color="background" />
        ) : (
          <FoodIcon food={getItemFood(item)} size={ICON_SIZE} />
        )
      }
      isSelected={isAdded}
      isDisabled={isAdded}
      onPress={() => addItem(item)}
    />
  );
}

export default memo(QuickItemChip);
