import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {
  type MenuItem,
  useMenuSheet,
} from '../../components/sheet/useMenuSheet';
import type { Idea } from '../../domain/ideas/types';
import { formatLongDate } from '../../domain/planning/localDate';
import { getNightTitle } from '../../domain/planning/nights';
import type { NightWithIdeas } from '../../domain/planning/types';
import { useNightActions } from '../../hooks/useNightActions';

/** Returns a function that opens the menu of one planned night. */
export function useNightMenu(): (night: NightWithIdeas) => Promise<void> {
  const navigation = useNavigation();
  const openMenu = useMenuSheet();
  const { clearNight, moveNight, promoteBackup } = useNightActions();

  function createStepsItem(title: string, idea: Idea): MenuItem {
    return {
      title,
      icon: BookOpen,
      onSelect: () => navigation.navigate('IdeaDetail', { idea }),
    };
  }

  return night => {
    const { date, idea, backupName, backupIdea } = night;
    const items = [
      idea && createStepsItem('See steps', idea),
      backupIdea && createStepsItem('See backup steps', backupIdea),
      {
        title: 'Edit night',
        icon: Pencil,
        onSelect: () => navigation.navigate('NightEditor', { date }),
      },
      {
        title: 'Move or swap',
        icon: CalendarSync,
        onSelect: () => moveNight(night),
      },
      backupName === null
        ? null
        : {
            title: 'Switch to backup',
            icon: ArrowUpDown,
            onSelect: () => promoteBackup(night),
          },
      {
        title: 'Clear night',
        icon: Trash,
        isDestructive: true,
        onSelect: () => clearNight(night),
      },
    ];
    return openMenu({
      title: formatLongDate(date),
      message: getNightTitle(night),
      groups: [{ items }],
    });
  };
}
