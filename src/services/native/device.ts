import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Linking, Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { version } from '../../../app.json';
import type { DeviceService } from '../device';
import DatePicker from './DatePicker';

export const device: DeviceService = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  appVersion: version,
  openUrl: url => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
  setKeepAwake: isEnabled =>
    isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
  hideSplashScreen: () => BootSplash.hide({ fade: true }),
  DatePicker,
};
