import { PRINT_THEME } from '../../components/printTheme';
import { useDatabase } from '../../database/DatabaseContext';
import { getNightsInContext } from '../../database/nightRepository';
import {
  formatCalendar,
  hasCalendarEvent,
} from '../../domain/exports/calendar';
import { renderWeekDocument } from '../../domain/exports/pdf/weekDocument';
import { formatWeekText } from '../../domain/exports/weekText';
import type { LocalDate, NightInContext } from '../../domain/planning/types';
import { DAYS_PER_WEEK } from '../../domain/planning/weeks';
import { useServices } from '../../services/ServicesContext';
import { useFileExport } from './useFileExport';

interface WeekExport {
  exportText(weekStartDate: LocalDate): Promise<void>;
  exportCalendar(weekStartDate: LocalDate): Promise<void>;
  exportPdf(weekStartDate: LocalDate): Promise<void>;
}

/** Each function reports its progress and result in a toast. The caller applies the Pro gate. */
export function useWeekExport(): WeekExport {
  const database = useDatabase();
  const { files } = useServices();
  const runExport = useFileExport();

  function readWeek(weekStartDate: LocalDate): Promise<NightInContext[]> {
    return database.runExclusive(connection =>
      getNightsInContext(connection, weekStartDate, DAYS_PER_WEEK),
    );
  }

  return {
    exportText: weekStartDate =>
      runExport('week', async () => ({
        fileName: `dinners-${weekStartDate}.txt`,
        messageText: formatWeekText(await readWeek(weekStartDate)),
      })),

    exportCalendar: weekStartDate =>
      runExport('calendar', async () => {
        const nights = await readWeek(weekStartDate);
        if (!nights.some(hasCalendarEvent)) {
          return null;
        }
        const text = formatCalendar(nights, new Date());
        const fileName = `dinners-${weekStartDate}.ics`;
        const uri = await files.writeTemporaryFile(fileName, text);
        return { uri, fileName, mimeType: 'text/calendar' };
      }),

    exportPdf: weekStartDate =>
      runExport('PDF', async () => {
        const nights = await readWeek(weekStartDate);
        const html = renderWeekDocument(nights, PRINT_THEME);
        const fileName = `dinners-${weekStartDate}.pdf`;
        const uri = await files.writeTemporaryPdf(fileName, html);
        return { uri, fileName, mimeType: 'application/pdf' };
      }),
  };
}
