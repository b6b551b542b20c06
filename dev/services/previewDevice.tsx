import type { ReactElement } from 'react';
import { version } from '../../package.json';
import {
  parseLocalDate,
  toLocalDate,
} from '../../src/domain/planning/localDate';
import type { DatePickerProps, DeviceService } from '../../src/services/device';
import { getPreviewOption, setPreviewOption } from '../previewOptions';

function BrowserDatePicker({
  value,
  minimumDate,
  onSelect,
}: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Date"
      className="date-picker"
      required
      defaultValue={toLocalDate(value)}
      min={minimumDate && toLocalDate(minimumDate)}
      max="9999-12-31"
      onChange={({ target }) =>
        target.validity.valid && onSelect(parseLocalDate(target.value))
      }
    />
  );
}

export const previewDevice: DeviceService = {
  platform: getPreviewOption('platform'),
  appVersion: version,
  DatePicker: BrowserDatePicker,
  async openUrl(url) {
    open(url, '_blank', 'noopener');
  },
  async openAppSettings() {
    setPreviewOption('camera', 'allowed');
  },
  setKeepAwake() {},
  async hideSplashScreen() {},
};
