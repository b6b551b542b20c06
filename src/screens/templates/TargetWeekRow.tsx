import type { ReactElement } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import Typography from '../../components/Typography';
import type { LocalDate } from '../../domain/planning/types';
import { formatWeekSpan } from '../../domain/planning/weeks';
import { useWeekPicker } from '../../hooks/planning/useWeekPicker';

interface TargetWeekRowProps {
  weekStartDate: LocalDate;
  onChange(weekStartDate: LocalDate): void;
}

/** Displays and changes the week to which a template is applied. */
export default function TargetWeekRow({
  weekStartDate,
  onChange,
}: TargetWeekRowProps): ReactElement {
  const pickWeek = useWeekPicker();

  async function changeWeek(): Promise<void> {
    const chosenDate = await pickWeek({ title: 'Apply to which week?' });
    if (chosenDate) {
      onChange(chosenDate);
    }
  }

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 rounded-card border border-border px-4 py-2.5">
      <View className="shrink">
        <Typography variant="caption" color="textSecondary">
          Applying to
        </Typography>
        <Typography variant="label">{formatWeekSpan(weekStartDate)}</Typography>
      </View>
      <Button label="Change week" variant="text" onPress={changeWeek} />
    </View>
  );
}
