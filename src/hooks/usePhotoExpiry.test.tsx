import { screen } from '@testing-library/react-native';
import { restartApp } from '../../test/renderApp';
import { getRowLabels, renderScan } from '../../test/scanActions';
import { pressButton, resumeApp } from '../../test/userActions';

const BEFORE_EXPIRY = '2027-01-13T17:29';
const AFTER_EXPIRY = '2027-01-13T17:31';

async function takePhoto() {
  const services = await renderScan({ now: '2027-01-12T17:30' });
  await pressButton('Take photo');
  return services;
}

it('keeps a photo for 24 hours', async () => {
  const { photos } = await takePhoto();

  await resumeApp(BEFORE_EXPIRY);

  expect(photos.cachedFiles.size).toBe(1);
  expect(screen.getByLabelText('See your photo')).toBeOnTheScreen();
});

it('deletes an expired photo on returning to the foreground', async () => {
  const { photos } = await takePhoto();

  await resumeApp(AFTER_EXPIRY);

  expect(photos.cachedFiles.size).toBe(0);
});

it('deletes an expired photo at launch', async () => {
  const services = await takePhoto();

  jest.setSystemTime(new Date(AFTER_EXPIRY));
  await restartApp(services);

  expect(services.photos.cachedFiles.size).toBe(0);
});

it('keeps the list when its photo expires', async () => {
  await takePhoto();

  await resumeApp(AFTER_EXPIRY);

  expect(getRowLabels()).toEqual(['Carrots', 'Broccoli', 'Eggs']);
});

it('stops displaying a photo that the system has purged', async () => {
  const { photos } = await takePhoto();

  photos.cachedFiles.clear();
  await resumeApp();

  expect(screen.queryByLabelText('See your photo')).not.toBeOnTheScreen();
});

it('retries a failed deletion on the next return to the foreground', async () => {
  const { photos } = await takePhoto();
  photos.deleteCachedPhoto.mockRejectedValueOnce(new Error('I/O error'));
  await resumeApp(AFTER_EXPIRY);
  expect(photos.cachedFiles.size).toBe(1);

  await resumeApp();

  expect(photos.cachedFiles.size).toBe(0);
});
