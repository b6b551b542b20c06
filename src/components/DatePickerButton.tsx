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

/** A button that gives way to the system's date picker. */
export default function DatePickerButton({
  minimumDate,
  onSelect,
}: DatePickerButtonProps): ReactElement {
  const { DatePicker } = useServices().device;
  const [isOpen, setIsOpen] = useState(false);

  if (!isOpen) {
    return (
      <Button
        label="Pick a date"
        variant="secondary"
        icon={CalendarDays}
        onPress={() => setIsOpen(true)}
      />
    );
  }
  return (
    <DatePicker
      value={parseLocalDate(minimumDate)}
      minimumDate={parseLocalDate(minimumDate)}
      onSelect={date => onSelect(toLocalDate(date))}
      onDismiss={() => setIsOpen(false)}
    />
  );
}
