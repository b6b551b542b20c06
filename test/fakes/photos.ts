export function createFakePhotos() {
  /** The cache directory: the epoch time of each file, by URI. */
  const cachedFiles = new Map<string, number>();
  let photoCount = 0;

  return {
    cachedFiles,
    pickPhoto: jest.fn(async () => 'file:///tmp/chosen.jpg'),
    cachePhoto: jest.fn(async () => {
      const uri = `file:///cache/photos/${++photoCount}.jpg`;
      cachedFiles.set(uri, Date.now());
      return uri;
    }),
    listCachedPhotos: jest.fn(async () =>
      Array.from(cachedFiles, ([uri, cachedAtMs]) => ({ uri, cachedAtMs })),
    ),
    deleteCachedPhoto: jest.fn(async uri => {
      cachedFiles.delete(uri);
    }),
  };
}
