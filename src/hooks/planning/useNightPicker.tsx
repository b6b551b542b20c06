import NightPicker from '../../components/NightPicker';
import { useSheet } from '../../components/sheet/SheetContext';
import type { LocalDate } from '../../domain/planning/types';

interface NightPickerOptions {
  title: string;
  message?: string;
  /** The first listed night, unless today is later. */
  firstDate?: LocalDate;
  excludedDate?: LocalDate;
}

type PickNight = (
  options: NightPickerOptions,
) => Promise<LocalDate | undefined>;

/** Returns a function that asks for one of the coming nights in a sheet. */
export function useNightPicker(): PickNight {
  const openSheet = useSheet();
  return ({ title, message, ...pickerProps }) =>
    openSheet<LocalDate>({
      title,
      message,
      renderContent: close => <NightPicker {...pickerProps} onSelect={close} />,
    });
}
