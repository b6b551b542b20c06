import { screen, userEvent } from '@testing-library/react-native';
import { addFoods } from '../../../test/ideaActions';
import { getRowLabels, renderScan } from '../../../test/scanActions';
import {
  advanceTime,
  openTab,
  pressButton,
  pressElement,
} from '../../../test/userActions';

async function startSlowAnalysis(durationMs) {
  const services = await renderScan();
  services.detector.recognizeText.mockImplementationOnce(
    () => new Promise(resolve => setTimeout(resolve, durationMs, '')),
  );
  await pressButton('Take photo');
  return services;
}

it('displays the photo while it is analysed', async () => {
  await startSlowAnalysis(5_000);

  expect(screen.getByLabelText('The photo being checked')).toHaveProp(
    'source',
    { uri: 'file:///cache/photos/1.jpg' },
  );
});

it('opens Confirm with a message after 10 seconds', async () => {
  await startSlowAnalysis(20_000);
  await advanceTime(9_000);
  expect(screen.getByText('Looking for food…')).toBeOnTheScreen();

  await advanceTime(1_000);

  expect(screen.getByText('That photo took too long')).toBeOnTheScreen();
});

it('keeps typed foods when the result arrives after the timeout', async () => {
  await startSlowAnalysis(20_000);
  await advanceTime(10_000);
  await addFoods('rice');

  await advanceTime(10_000);

  expect(getRowLabels()).toEqual(['Rice']);
});

it('ignores the result of a cancelled analysis', async () => {
  await startSlowAnalysis(5_000);

  await pressButton('Cancel');
  await advanceTime(10_000);

  await pressButton('Type it in');
  expect(getRowLabels()).toEqual([]);
});

it('deletes the photo of a cancelled analysis', async () => {
  const { photos } = await startSlowAnalysis(5_000);
  expect(photos.cachedFiles.size).toBe(1);

  await pressButton('Cancel');

  expect(photos.cachedFiles.size).toBe(0);
});

it('does not open Confirm after the user has left the tab', async () => {
  await startSlowAnalysis(5_000);

  await openTab('Tonight');
  await advanceTime(10_000);

  expect(screen.queryByLabelText('Add a food')).not.toBeOnTheScreen();
});

it('takes one photo for a double tap', async () => {
  const { camera } = await renderScan();
  camera.capturePhoto.mockReturnValue(new Promise(() => {}));
  const shutter = screen.getByRole('button', { name: 'Take photo' });

  await userEvent.press(shutter);
  await pressElement(shutter);

  expect(camera.capturePhoto).toHaveBeenCalledTimes(1);
});

it('opens Confirm with a message when the detector fails', async () => {
  const { detector } = await renderScan();
  detector.labelRegions.mockRejectedValue(new Error('model not loaded'));

  await pressButton('Take photo');

  expect(screen.getByText('We couldn’t read that photo')).toBeOnTheScreen();
});

it('opens Confirm with a message when no food is found', async () => {
  const { detector } = await renderScan();
  detector.scene.labels = { Laptop: 0.9 };

  await pressButton('Take photo');

  expect(screen.getByText('We couldn’t spot any food')).toBeOnTheScreen();
});

it('analyses nothing when the photo picker is cancelled', async () => {
  const { detector, photos } = await renderScan();
  photos.pickPhoto.mockResolvedValue(null);

  await pressButton('Choose photo');

  expect(photos.pickPhoto).toHaveBeenCalledTimes(1);
  expect(detector.labelRegions).not.toHaveBeenCalled();
});

it.each([
  ['camera', 'capturePhoto', 'Take photo', 'We couldn’t take that photo'],
  ['photos', 'cachePhoto', 'Take photo', 'We couldn’t save that photo'],
  ['photos', 'pickPhoto', 'Choose photo', 'We couldn’t open that as a photo'],
])(
  'explains a failure of %s.%s',
  async (serviceName, methodName, buttonName, expectedMessage) => {
    const services = await renderScan();
    services[serviceName][methodName].mockRejectedValue(new Error('I/O error'));

    await pressButton(buttonName);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  },
);
