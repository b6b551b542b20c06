import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {
  type MenuItem,
  useMenuSheet,
} from '../../components/sheet/useMenuSheet';
import { findFavouriteByName } from '../../database/favouriteRepository';
import type { Idea } from '../../domain/ideas/types';
import { formatLongDate } from '../../domain/planning/localDate';
import { getNightTitle } from '../../domain/planning/nights';
import type { Meal, NightWithIdeas } from '../../domain/planning/types';
import { useDatabaseRead } from '../database/useDatabaseRead';
import { useFavouriteActions } from '../favourites/useFavouriteActions';
import { useNightActions } from './useNightActions';
import { useOpenSteps } from '../ideas/useOpenSteps';

/** Returns a function that opens the menu of one planned night. */
export function useNightMenu(): (night: NightWithIdeas) => Promise<void> {
  const navigation = useNavigation();
  const openSteps = useOpenSteps();
  const openMenu = useMenuSheet();
  const readDatabase = useDatabaseRead();
  const { addFavourite, removeFavourite } = useFavouriteActions();
  const { clearNight, moveNight, promoteBackup } = useNightActions();

  function createStepsItem(title: string, idea: Idea): MenuItem {
    return {
      title,
      icon: BookOpen,
      onSelect: () => openSteps(idea),
    };
  }

  /** Resolves with null if the favourites cannot be read. */
  async function createFavouriteItem(meal: Meal): Promise<MenuItem | null> {
    const favourite = await readDatabase('your favourites', connection =>
      findFavouriteByName(connection, meal.name),
    );
    if (favourite === null) {
      return null;
    }
    return favourite
      ? {
          title: 'Remove from favourites',
          icon: HeartOff,
          onSelect: () => removeFavourite(favourite),
        }
      : {
          title: 'Add to favourites',
          icon: Heart,
          onSelect: () => addFavourite(meal),
        };
  }

  return async night => {
    const { date, mealName, idea, backupName, backupIdea } = night;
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
      mealName === null
        ? null
        : await createFavouriteItem({ name: mealName, idea }),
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
