import { getWidgetContent } from '../src/domain/planning/widgetSnapshot';
import { TODAY } from './builders/planning';

/** Returns what native code would read on `date` from the last snapshot that the app wrote. */
export function readWidget({ writeWidgetSnapshot }, date = TODAY) {
  const [snapshot] = writeWidgetSnapshot.mock.lastCall;
  return getWidgetContent(snapshot, date);
}
