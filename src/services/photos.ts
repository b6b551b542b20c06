export interface CachedPhoto {
  uri: string;
  /** Epoch time at which `cachePhoto` stored the file. */
  cachedAtMs: number;
}

/** The photo library, and the one cache directory in which the app keeps photos. */
export interface PhotoService {
  /** Returns the URI of a temporary copy of the chosen photo, or null if cancelled. */
  pickPhoto(): Promise<string | null>;
  /** Moves the file at `temporaryUri` into the cache directory and returns its new URI. */
  cachePhoto(temporaryUri: string): Promise<string>;
  listCachedPhotos(): Promise<CachedPhoto[]>;
  deleteCachedPhoto(uri: string): Promise<void>;
}
