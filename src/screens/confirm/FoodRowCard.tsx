import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import { useIsNarrowScreen } from '../../components/layout/useIsNarrowScreen';
import SegmentedControl, {
  type Segment,
} from '../../components/SegmentedControl';
import { useSheet } from '../../components/sheet/SheetContext';
import type { FoodRow } from '../../domain/confirmation/types';
import type { FoodEntry } from '../../domain/foods/foodEntry';
import type { FoodState } from '../../domain/foods/types';
import FoodCheckbox from './FoodCheckbox';
import FoodSearch from './FoodSearch';
import PieceStepper from './PieceStepper';
import { useEntryItem } from './useEntryItem';
import { useRowActions } from './useRowActions';

const STATE_SEGMENTS: Segment<FoodState>[] = [
  { value: 'raw', label: 'Raw' },
  { value: 'cooked', label: 'Cooked' },
];

export default function FoodRowCard({ row }: { row: FoodRow }): ReactElement {
  const { item } = row;
  const { setItem, toggleRow, deleteRow } = useRowActions();
  const isNarrowScreen = useIsNarrowScreen();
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
        <FoodCheckbox row={row} onToggle={() => toggleRow(row)} />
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
      <View className="-mx-1 flex-row flex-wrap gap-1.5">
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
