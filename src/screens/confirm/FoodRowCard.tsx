import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import FoodIcon from '../../components/illustration/FoodIcon';
import { useIsNarrowScreen } from '../../components/layout/useIsNarrowScreen';
import PressTarget from '../../components/PressTarget';
import SegmentedControl, {
  type Segment,
} from '../../components/SegmentedControl';
import { useSheet } from '../../components/sheet/SheetContext';
import Typography from '../../components/Typography';
import type { FoodRow } from '../../domain/confirmation/types';
import type { FoodEntry } from '../../domain/foods/foodEntry';
import { getItemFood } from '../../domain/foods/items';
import type { FoodState } from '../../domain/foods/types';
import ConfidenceBadge from './ConfidenceBadge';
import FoodSearch from './FoodSearch';
import PieceStepper from './PieceStepper';
import { useEntryItem } from './useEntryItem';
import { useRowActions } from './useRowActions';

/** A longer label wraps, so that the buttons stay on its line. */
const MAX_LABEL_WIDTH = 130;

const STATE_SEGMENTS: Segment<FoodState>[] = [
  { value: 'raw', label: 'Raw' },
  { value: 'cooked', label: 'Cooked' },
];

function FoodRowCard({ row }: { row: FoodRow }): ReactElement {
  const { item, isChecked } = row;
  const { setItem, toggleRow, deleteRow } = useRowActions();
  const isNarrowScreen = useIsNarrowScreen();
  const { fontScale } = useWindowDimensions();
  const food = getItemFood(item);
  const openSheet = useSheet();
  const resolveItem = useEntryItem();

  async function changeFood(): Promise<void> {
    const entry = await openSheet<FoodEntry>({
      title: `Change “${item.label}”`,
      renderContent: close => <FoodSearch onSelect={close} />,
    });
    const newItem =
      entry &&
      (await resolveItem(
        entry.quantity ? entry : { ...entry, pieces: item.pieces },
      ));
    if (newItem) {
      setItem(row.id, newItem);
    }
  }

  return (
    <Card className="gap-2.5 p-3">
      <View className="-mr-1.5 flex-row flex-wrap items-center justify-end">
        <PressTarget
          role="checkbox"
          aria-label={item.label}
          aria-checked={isChecked}
          onPress={() => toggleRow(row)}
          className="min-h-11 max-w-full grow flex-row items-center gap-2.5"
        >
          <View
            className={clsx(
              'h-[26px] w-[26px] items-center justify-center rounded-lg border-2',
              isChecked
                ? 'border-accent bg-accent'
                : 'border-textSecondary bg-surface',
            )}
          >
            {isChecked && <Icon icon={Check} size={16} color="onAccent" />}
          </View>
          {!isNarrowScreen && (
            <View className="h-12 w-12 items-center justify-center rounded-control bg-surfaceMuted">
              <FoodIcon food={food} size={34} />
            </View>
          )}
          <View className="shrink items-start gap-0.5">
            <View
              className="flex-row items-center gap-1.5"
              style={{ maxWidth: MAX_LABEL_WIDTH * fontScale }}
            >
              {isNarrowScreen && <FoodIcon food={food} size={22} />}
              <Typography variant="bodyLargeBold" className="shrink">
                {item.label}
              </Typography>
            </View>
            <ConfidenceBadge confidence={item.confidence} />
          </View>
        </PressTarget>
        <View className="flex-row">
          <IconButton
            icon={Pencil}
            label={`Change ${item.label}`}
            variant="plain"
            onPress={changeFood}
          />
          <IconButton
            icon={Trash}
            label={`Delete ${item.label}`}
            variant="plain"
            onPress={() => deleteRow(row)}
          />
        </View>
      </View>
      <View className="-mx-0.5 flex-row flex-wrap gap-1.5">
        <PieceStepper
          item={item}
          onChange={pieces => setItem(row.id, { ...item, pieces })}
        />
        <SegmentedControl
          label={`${item.label}: raw or cooked`}
          segments={STATE_SEGMENTS}
          isCompact={isNarrowScreen}
          value={item.state}
          onChange={state => setItem(row.id, { ...item, state })}
        />
      </View>
    </Card>
  );
}

export default memo(FoodRowCard);
