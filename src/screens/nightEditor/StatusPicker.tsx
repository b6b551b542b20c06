import clsx from 'clsx';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import type { EmojiName } from '../../components/illustration/emoji';
import EmojiIcon from '../../components/illustration/EmojiIcon';
import { useIsNarrowScreen } from '../../components/layout/useIsNarrowScreen';
import PressTarget from '../../components/PressTarget';
import { useChoiceSheet } from '../../components/sheet/useChoiceSheet';
import Typography from '../../components/Typography';
import type { NightFormValues } from '../../domain/planning/nightForm';
import { STATUS_LABELS } from '../../domain/planning/nights';
import { SHADOWS } from '../../theme/tokens';

type SelectableStatus = NightFormValues['status'];

const STATUS_OPTIONS: { status: SelectableStatus; emojiName: EmojiName }[] = [
  { status: 'meal', emojiName: 'shallow-pan-of-food' },
  { status: 'leftovers', emojiName: 'takeout-box' },
  { status: 'eating_out', emojiName: 'clinking-glasses' },
  { status: 'no_plan', emojiName: 'crescent-moon' },
];

export default function StatusPicker(): ReactElement {
  const { control, getValues, setValue, clearErrors } =
    useFormContext<NightFormValues>();
  const { field } = useController({ control, name: 'status' });
  const askChoice = useChoiceSheet();
  const isNarrowScreen = useIsNarrowScreen();

  async function selectStatus(status: SelectableStatus): Promise<void> {
    const { mealName, backupName } = getValues();
    if (status !== 'meal' && (mealName || backupName)) {
      const isConfirmed = await askChoice({
        title: `Change to “${STATUS_LABELS[status]}”?`,
        message: backupName
          ? 'This clears the meal and its backup.'
          : 'This clears the meal.',
        choices: [{ value: true, label: 'Clear and change' }],
        cancelLabel: 'Keep the meal',
      });
      if (!isConfirmed) {
        return;
      }
      setValue('mealName', '', { shouldDirty: true });
      setValue('backupName', '', { shouldDirty: true });
      clearErrors(['mealName', 'backupName']);
    }
    field.onChange(status);
  }

  return (
    <View
      role="radiogroup"
      aria-label="Plan"
      className="flex-row flex-wrap gap-2"
    >
      {STATUS_OPTIONS.map(({ status, emojiName }) => (
        <PressTarget
          key={status}
          role="radio"
          aria-checked={status === field.value}
          onPress={() => selectStatus(status)}
          className={clsx(
            'grow items-center rounded-card border-2',
            isNarrowScreen
              ? 'min-w-[48.5%] flex-row gap-2 px-3 py-2'
              : 'min-w-[23%] gap-2 px-0.5 py-3',
            status === field.value
              ? 'border-accent bg-accentSurface'
              : 'border-surface bg-surface',
          )}
          style={SHADOWS.card}
        >
          <EmojiIcon name={emojiName} size={isNarrowScreen ? 26 : 34} />
          <Typography variant="captionBold">{STATUS_LABELS[status]}</Typography>
        </PressTarget>
      ))}
    </View>
  );
}
