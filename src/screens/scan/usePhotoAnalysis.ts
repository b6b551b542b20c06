import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import type { DetectionResult } from '../../domain/detection/applyDetection';
import { detectFoods } from '../../domain/detection/detectFoods';
import type { Detector } from '../../domain/detection/types';
import { applyTimeout } from '../../services/applyTimeout';
import { useServices } from '../../services/ServicesContext';

const DETECTION_TIMEOUT_MS = 10_000;

export interface PhotoErrorText {
  message: string;
  detail: string;
}

interface PhotoSource {
  /** Resolves with the URI of a temporary file, or null if the user cancels. */
  getPhoto(): Promise<string | null>;
  /** The text to display if `getPhoto` rejects. */
  errorText: PhotoErrorText;
}

interface PhotoAnalysis {
  /** The photo being analysed, or null while idle. */
  photoUri: string | null;
  /** The last failure, until the next attempt or `cancelAnalysis`. */
  errorText: PhotoErrorText | null;
  analysePhoto(source: PhotoSource): Promise<void>;
  cancelAnalysis(): void;
}

const CACHE_ERROR_TEXT = {
  message: 'We couldn’t save that photo',
  detail: 'Check your phone has free space, or type it in.',
};

/** Resolves with the first of the result, the timeout, and null when `signal` aborts. */
function detectWithTimeout(
  detector: Detector,
  photoUri: string,
  signal: AbortSignal,
): Promise<DetectionResult | null> {
  const cancellation = new Promise<null>(resolve =>
    signal.addEventListener('abort', () => resolve(null)),
  );
  return applyTimeout(
    Promise.race([detectFoods(detector, photoUri), cancellation]),
    DETECTION_TIMEOUT_MS,
  ).catch(() => ({ outcome: 'timeout', items: [] }));
}

/** Caches and analyses one photo at a time. Leaving the screen cancels, so `onResult` is never called late. */
export function usePhotoAnalysis(
  onResult: (photoUri: string, result: DetectionResult) => void,
): PhotoAnalysis {
  const { detector, photos } = useServices();
  const [photoUri, setPhotoUri] = useState<string | null>(null);
  const [errorText, setErrorText] = useState<PhotoErrorText | null>(null);
  const abortController = useRef<AbortController>(null);

  const cancelAnalysis = useCallback(() => {
    abortController.current?.abort();
    setPhotoUri(null);
    setErrorText(null);
  }, []);
  useFocusEffect(useCallback(() => cancelAnalysis, [cancelAnalysis]));

  function reportError(text: PhotoErrorText): null {
    setErrorText(text);
    return null;
  }

  async function acquirePhoto(source: PhotoSource): Promise<string | null> {
    const temporaryUri = await source
      .getPhoto()
      .catch(() => reportError(source.errorText));
    return temporaryUri === null
      ? null
      : photos
          .cachePhoto(temporaryUri)
          .catch(() => reportError(CACHE_ERROR_TEXT));
  }

  async function analysePhoto(source: PhotoSource): Promise<void> {
    cancelAnalysis();
    abortController.current = new AbortController();
    const { signal } = abortController.current;

    const uri = await acquirePhoto(source);
    if (uri === null) {
      return;
    }
    if (!signal.aborted) {
      setPhotoUri(uri);
      const result = await detectWithTimeout(detector, uri, signal);
      if (result) {
        setPhotoUri(null);
        onResult(uri, result);
        return;
      }
    }
    // If this fails, the photo still expires after 24 hours.
    await photos.deleteCachedPhoto(uri).catch(() => {});
  }

  return { photoUri, errorText, analysePhoto, cancelAnalysis };
}
