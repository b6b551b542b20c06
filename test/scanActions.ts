import { screen } from '@testing-library/react-native';
import { renderApp } from './renderApp';
import { openTab } from './userActions';

/** Launches the app with the camera permission granted, and opens Scan. */
export async function renderScan({ configureServices, ...options } = {}) {
  const services = await renderApp({
    ...options,
    configureServices(fakes) {
      fakes.camera.permission = 'granted';
      configureServices?.(fakes);
    },
  });
  await openTab('Scan');
  return services;
}

/** Returns the label of each row on Confirm. */
export function getRowLabels() {
  return screen
    .queryAllByRole('checkbox')
    .map(checkbox => checkbox.props.accessibilityLabel);
}
