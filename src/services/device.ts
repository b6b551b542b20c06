import type { ComponentType } from 'react';

export interface DatePickerProps {
  value: Date;
  minimumDate?: Date;
  onSelect(date: Date): void;
  onDismiss(): void;
}

export interface DeviceService {
  platform: 'ios' | 'android';
  appVersion: string;
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  setKeepAwake(isEnabled: boolean): void;
  hideSplashScreen(): Promise<void>;
  /** An inline calendar on iOS. On Android it opens the system dialog when mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}
