// Must precede any import of uuid, which reads `crypto.getRandomValues`.
import 'react-native-get-random-values';
import './global.css';
import { AppRegistry } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { name as appName } from './app.json';
import App from './src/App';
import { createNativeServices } from './src/services/native/createNativeServices';

const services = createNativeServices();

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
