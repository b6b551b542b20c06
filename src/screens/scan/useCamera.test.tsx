import { screen } from '@testing-library/react-native';
import { renderApp, renderTab } from '../../../test/renderApp';
import { getRowLabels, renderScan } from '../../../test/scanActions';
import { openTab, pressButton, resumeApp } from '../../../test/userActions';

async function denyPermission() {
  const services = await renderApp();
  services.camera.promptResult = 'denied';
  await openTab('Scan');
  await pressButton('Take photo');
  return services;
}

function removeCamera({ camera }) {
  camera.isPresent = false;
}

it('does not request permission on opening Scan', async () => {
  const { camera } = await renderApp();

  await openTab('Scan');

  expect(camera.requestPermission).not.toHaveBeenCalled();
});

it('starts the camera without taking a photo on the first shutter tap', async () => {
  const { camera } = await renderTab('Scan');

  await pressButton('Take photo');

  expect(camera.isRunning).toBe(true);
  expect(camera.capturePhoto).not.toHaveBeenCalled();
});

it('links to the system settings after permission is denied', async () => {
  const { device } = await denyPermission();

  await pressButton('Open Settings');

  expect(device.openAppSettings).toHaveBeenCalledTimes(1);
});

it('starts the camera on return from granting permission in the system settings', async () => {
  const { camera } = await denyPermission();

  camera.permission = 'granted';
  await resumeApp();

  expect(camera.isRunning).toBe(true);
});

it('analyses a chosen photo without the camera permission', async () => {
  await denyPermission();

  await pressButton('Choose photo');

  expect(getRowLabels()).toEqual(['Carrots', 'Broccoli', 'Eggs']);
});

it('stops the camera when another tab opens', async () => {
  const { camera } = await renderScan();
  expect(camera.isRunning).toBe(true);

  await openTab('Tonight');

  expect(camera.isRunning).toBe(false);
});

it('stops the camera when Confirm opens', async () => {
  const { camera } = await renderScan();

  await pressButton('Type it in');

  expect(camera.isRunning).toBe(false);
});

it('explains a missing camera', async () => {
  await renderScan({ configureServices: removeCamera });

  expect(screen.getByText('No camera available')).toBeOnTheScreen();
});

it('starts a camera that is available on retry', async () => {
  const { camera } = await renderScan({ configureServices: removeCamera });

  camera.isPresent = true;
  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});
