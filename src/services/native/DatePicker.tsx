import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import type { DatePickerProps } from '../device';

export default function DatePicker(props: DatePickerProps): ReactElement {
  const { colorScheme, colors } = useTheme();

  // On Android a new handler identity reopens the dialog, which discards the highlighted date.
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });
  const [stableHandlers] = useState({
    onValueChange: (_event: unknown, date: Date) =>
      latestProps.current.onSelect(date),
    onDismiss: () => latestProps.current.onDismiss(),
  });

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={props.value}
      minimumDate={props.minimumDate}
      accentColor={colors.accent}
      themeVariant={colorScheme}
      {...stableHandlers}
    />
  );
}
