import { useEffect, useState } from 'react';
import { DAYS_PER_WEEK, findWeekStartDate } from '../../domain/planning/weeks';
import { useCustomStyles } from '../ideas/useCustomStyles';
import { useFavourites } from '../favourites/useFavourites';
import { useNightsInContext } from '../planning/useNights';
import { useSetting } from '../useSetting';
import { useToday } from '../useToday';

/** Lets Tonight load and render first. */
const PRELOAD_DELAY_MS = 500;

/** Keeps this week, the favourites and the custom styles loaded, so that a screen has them in its first render. */
export function usePreloadedLists(): void {
  const [isEnabled, setIsEnabled] = useState(false);
  const weekStartDate = findWeekStartDate(useToday(), useSetting('weekStart'));
  useNightsInContext(weekStartDate, DAYS_PER_WEEK, { isEnabled });
  useCustomStyles({ isEnabled });
  useFavourites({ isEnabled });

  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
