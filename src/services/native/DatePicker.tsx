import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useTheme } from '../../theme/useTheme';
import type { DatePickerProps } from '../device';

export default function DatePicker(props: DatePickerProps): ReactElement {
  const { colorScheme, colors } = useTheme();

  // On Android a new handler identity reopens the dialog, which discards the highlighted date.
  const selectDate = useLatestCallback((_event: unknown, date: Date) =>
    props.onSelect(date),
  );
  const dismissPicker = useLatestCallback(() => props.onDismiss());

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={props.value}
      minimumDate={props.minimumDate}
      accentColor={colors.accent}
      themeVariant={colorScheme}
      onValueChange={selectDate}
      onDismiss={dismissPicker}
    />
  );
}
