import { photos } from './photos';

jest.mock('react-native-image-picker', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/var/Caches',
  TemporaryDirectoryPath: '/var/tmp',
  mkdir: async () => {},
  moveFile: async () => {},
  readDir: async directoryPath =>
    directoryPath === '/var/Caches/photos'
      ? [
          {
            name: 'photo.jpg',
            path: '/private/var/Caches/photos/photo.jpg',
            isFile: () => true,
          },
        ]
      : [],
}));

it('lists a photo under the URI from cachePhoto when readDir resolves symbolic links', async () => {
  const cachedUri = await photos.cachePhoto('file:///var/tmp/photo.jpg');

  const cachedPhotos = await photos.listCachedPhotos();

  expect(cachedPhotos.map(photo => photo.uri)).toEqual([cachedUri]);
});
