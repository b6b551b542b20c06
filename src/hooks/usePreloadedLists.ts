import { useEffect, useState } from 'react';
import { useCustomStyles } from './useCustomStyles';
import { useFavourites } from './useFavourites';

/** Lets Tonight load and render first. */
const PRELOAD_DELAY_MS = 500;

/** Keeps the favourites and the custom styles loaded, so that a screen has them in its first render. */
export function usePreloadedLists(): void {
  const [isEnabled, setIsEnabled] = useState(false);
  useCustomStyles({ isEnabled });
  useFavourites({ isEnabled });

  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
