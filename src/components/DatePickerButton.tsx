import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';
import { parseLocalDate, toLocalDate } from '../domain/planning/localDate';
import type { LocalDate } from '../domain/planning/types';
import { useServices } from '../services/ServicesContext';
import Button from './Button';

interface DatePickerButtonProps {
  /** The earliest date that can be selected, and the one displayed first. */
  minimumDate: LocalDate;
  onSelect(date: LocalDate): void;
}

/** A button that is replaced by the system's date picker when pressed. */
export default function DatePickerButton({
  minimumDate,
  onSelect,
}: DatePickerButtonProps): ReactElement {
  const { DatePicker, platform } = useServices().device;
  const [draftDate, setDraftDate] = useState<Date | null>(null);
  // Android's dialog has its own OK button. The iOS calendar reports every change of month as a selection.
  const hasConfirmButton = platform === 'ios';

  function confirmDate(date: Date): void {
    setDraftDate(null);
    onSelect(toLocalDate(date));
  }

  if (draftDate === null) {
    return (
      <Button
        label="Pick a date"
        variant="secondary"
        icon={CalendarDays}
        onPress={() => setDraftDate(parseLocalDate(minimumDate))}
      />
    );
  }
  return (
    <>
      <DatePicker
        value={draftDate}
        minimumDate={parseLocalDate(minimumDate)}
        onSelect={hasConfirmButton ? setDraftDate : confirmDate}
        onDismiss={() => setDraftDate(null)}
      />
      {hasConfirmButton && (
        <Button label="Use this date" onPress={() => confirmDate(draftDate)} />
      )}
    </>
  );
}
