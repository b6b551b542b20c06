import { millisecondsInDay } from 'date-fns/constants';

/** The difference is absolute so that a photo cached under a clock set far ahead also expires. */
export function isPhotoExpired(cachedAtMs: number, nowMs: number): boolean {
  return Math.abs(nowMs - cachedAtMs) >= millisecondsInDay;
}
