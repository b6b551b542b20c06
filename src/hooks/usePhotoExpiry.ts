import { useCallback } from 'react';
import { isPhotoExpired } from '../domain/detection/isPhotoExpired';
import { useServices } from '../services/ServicesContext';
import { useStores } from '../stores/StoresContext';
import { useForegroundEffect } from './useForegroundEffect';

/**
 * At launch and on each return to the foreground, deletes expired photos and removes expired or
 * missing ones from the scan session. A file operation that fails is retried on the next run.
 */
export function usePhotoExpiry(): void {
  const { photos } = useServices();
  const { scanSession } = useStores();

  const deleteExpiredPhotos = useCallback(async () => {
    // Read before the listing, which lacks any photo that is added while it runs.
    const { photoUris } = scanSession.getState();
    const cachedPhotos = await photos.listCachedPhotos().catch(() => null);
    if (cachedPhotos === null) {
      return;
    }

    const cachedUris = cachedPhotos.map(photo => photo.uri);
    const expiredUris = cachedPhotos
      .filter(photo => isPhotoExpired(photo.cachedAtMs, Date.now()))
      .map(photo => photo.uri);
    const staleUris = photoUris.filter(
      uri => expiredUris.includes(uri) || !cachedUris.includes(uri),
    );
    if (staleUris.length > 0) {
      scanSession.setState(session => ({
        photoUris: session.photoUris.filter(uri => !staleUris.includes(uri)),
      }));
    }
    await Promise.allSettled(
      expiredUris.map(uri => photos.deleteCachedPhoto(uri)),
    );
  }, [photos, scanSession]);

  useForegroundEffect(deleteExpiredPhotos);
}
