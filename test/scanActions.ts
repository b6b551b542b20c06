import { screen } from '@testing-library/react-native';
import { type AppOptions, renderTab } from './renderApp';

/** Launches the app with the camera permission granted, and opens Scan. */
export function renderScan({ configureServices, ...options }: AppOptions = {}) {
  return renderTab('Scan', {
    ...options,
    configureServices(fakes) {
      fakes.camera.permission = 'granted';
      configureServices?.(fakes);
    },
  });
}

/** Returns the label of each row on Confirm. */
export function getRowLabels() {
  return screen
    .queryAllByRole('checkbox')
    .map(checkbox => checkbox.props.accessibilityLabel);
}
