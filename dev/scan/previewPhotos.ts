import { createStore, del, set, values } from 'idb-keyval';
import { v4 as createUuid } from 'uuid';
import type { CachedPhoto, PhotoService } from '../../src/services/photos';
import { pickBrowserFile } from '../services/pickBrowserFile';
import { decodePhoto } from './decodePhoto';

/** The scan session holds the URIs in localStorage, whose quota is about 5 MB. */
const MAX_PHOTO_SIZE_PX = 1280;
const JPEG_QUALITY = 0.85;

const photoStore = createStore('photos', 'photos');

/** Photos are data URIs, which unlike object URLs survive a reload. */
export const previewPhotos: PhotoService = {
  async pickPhoto() {
    const file = await pickBrowserFile('image/*');
    if (file === null) {
      return null;
    }
    const objectUrl = URL.createObjectURL(file);
    const photo = await decodePhoto(objectUrl, MAX_PHOTO_SIZE_PX).finally(() =>
      URL.revokeObjectURL(objectUrl),
    );
    return photo.toDataURL('image/jpeg', JPEG_QUALITY);
  },
  async cachePhoto(temporaryUri) {
    // The fragment distinguishes two copies of one image.
    const uri = `${temporaryUri}#${createUuid()}`;
    await set(uri, { uri, cachedAtMs: Date.now() }, photoStore);
    return uri;
  },
  listCachedPhotos: () => values<CachedPhoto>(photoStore),
  deleteCachedPhoto: uri => del(uri, photoStore),
};
