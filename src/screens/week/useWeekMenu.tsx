import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Copy from 'lucide-react-native/icons/copy';
import FileText from 'lucide-react-native/icons/file-text';
import LayoutList from 'lucide-react-native/icons/layout-list';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import ProBadge from '../../components/ProBadge';
import {
  type MenuItem,
  useMenuSheet,
} from '../../components/sheet/useMenuSheet';
import type { LocalDate } from '../../domain/planning/types';
import { formatWeekSpan } from '../../domain/planning/weeks';
import { useProGate } from '../../hooks/billing/useProGate';
import { useWeekExport } from '../../hooks/exports/useWeekExport';
import { useSmartFill } from '../../hooks/planning/useSmartFill';
import { useWeekTools } from '../../hooks/planning/useWeekTools';

/** Returns a function that opens the menu of the week that starts on `weekStartDate`. */
export function useWeekMenu(weekStartDate: LocalDate): () => Promise<void> {
  const navigation = useNavigation();
  const openMenu = useMenuSheet();
  const requirePro = useProGate();
  const smartFillWeek = useSmartFill();
  const { copyWeek, saveWeekAsTemplate } = useWeekTools();
  const { exportText, exportCalendar, exportPdf } = useWeekExport();

  function createProItem(
    title: string,
    icon: LucideIcon,
    action: (weekStartDate: LocalDate) => unknown,
  ): MenuItem {
    return {
      title,
      icon,
      trailing: <ProBadge />,
      onSelect: () => requirePro(() => action(weekStartDate)),
    };
  }

  return () =>
    openMenu({
      title: formatWeekSpan(weekStartDate),
      groups: [
        {
          title: 'Plan',
          items: [
            createProItem('Smart fill', WandSparkles, smartFillWeek),
            createProItem('Copy week', Copy, copyWeek),
            createProItem('Save as template', BookmarkPlus, saveWeekAsTemplate),
            createProItem('Apply template', LayoutList, () =>
              navigation.navigate('Templates', { weekStartDate }),
            ),
            createProItem('Week history', RotateCcwClock, () =>
              navigation.navigate('History'),
            ),
          ],
        },
        {
          title: 'Share',
          items: [
            {
              title: 'Export text',
              icon: TextAlignStart,
              onSelect: () => exportText(weekStartDate),
            },
            createProItem('Export calendar', CalendarPlus, exportCalendar),
            createProItem('Export PDF', FileText, exportPdf),
          ],
        },
      ],
    });
}
