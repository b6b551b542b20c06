import { TextInput } from 'react-native';
import { parseLocalDate } from '../../src/domain/planning/localDate';

/** Pasting a `yyyy-MM-dd` date into the field named "Date" selects it. */
function FakeDatePicker({ onSelect }) {
  return (
    <TextInput
      aria-label="Date"
      onChangeText={date => onSelect(parseLocalDate(date))}
    />
  );
}

export function createFakeDevice() {
  return {
    platform: 'ios',
    appVersion: '1.0.0',
    DatePicker: FakeDatePicker,
    openUrl: jest.fn(async () => {}),
    openAppSettings: jest.fn(async () => {}),
    setKeepAwake: jest.fn(),
    hideSplashScreen: jest.fn(async () => {}),
  };
}
