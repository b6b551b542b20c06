import type { Services } from '../../src/services/types';

export function createScanServices(): Pick<
  Services,
  'camera' | 'detector' | 'photos'
> {
  return {
    camera: {
      hasPermission: () => false,
      requestPermission: async () => false,
      Viewfinder: () => null,
    },
    detector: {
      labeler: 'object_labeler',
      labelRegions: async () => [],
      recognizeText: async () => '',
    },
    photos: {
      pickPhoto: async () => null,
      cachePhoto: async uri => uri,
      listCachedPhotos: async () => [],
      async deleteCachedPhoto() {},
    },
  };
}
