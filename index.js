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

// A share target may read an export after the share sheet closes, so exports stay until the next
// launch. A failure is retried at the launch after that.
services.files.deleteTemporaryFiles().catch(() => {});

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
