import { View } from 'react-native';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
  setUpTests,
} from 'react-native-reanimated';

setUpTests();
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

beforeEach(() => {
  jest.useRealTimers();
});

Object.defineProperties(require('react-native'), {
  // The gesture-handler mock and the notifier read these exports, whose getters log deprecation warnings.
  DrawerLayoutAndroid: { value: View },
  SafeAreaView: { value: View },
  // The test renderer has no native view tags, and a sheet's scroll view needs one.
  findNodeHandle: { value: () => 1 },
});
