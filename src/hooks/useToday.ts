import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getToday } from '../domain/planning/localDate';
import type { LocalDate } from '../domain/planning/types';

/** A change of clock or time zone emits no event, so the date is also polled. */
const MAX_POLL_INTERVAL_MS = 60_000;

function subscribeToDate(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function checkDate(): void {
    clearTimeout(timer);
    onChange();
    const msUntilMidnight = startOfTomorrow().getTime() - Date.now();
    timer = setTimeout(
      checkDate,
      Math.min(msUntilMidnight, MAX_POLL_INTERVAL_MS),
    );
  }

  checkDate();
  const subscription = AppState.addEventListener('change', checkDate);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Returns the local date, which changes at midnight and on returning to the foreground. */
export function useToday(): LocalDate {
  return useSyncExternalStore(subscribeToDate, getToday);
}
