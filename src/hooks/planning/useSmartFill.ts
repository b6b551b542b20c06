import { useNavigation } from '@react-navigation/native';
import { useToast } from '../../components/toast/ToastContext';
import { listFavourites } from '../../database/favouriteRepository';
import { listMealUsages } from '../../database/historyRepository';
import { getNights } from '../../database/nightRepository';
import {
  describeSmartFill,
  formatNightCount,
} from '../../domain/planning/changeSummaries';
import {
  getToday,
  listDates,
  shiftDate,
} from '../../domain/planning/localDate';
import { fillEmptyNights } from '../../domain/planning/smartFill';
import type { LocalDate } from '../../domain/planning/types';
import { DAYS_PER_WEEK } from '../../domain/planning/weeks';
import { useDatabaseRead } from '../database/useDatabaseRead';
import { useUpdateNights } from './useUpdateNights';

/** Returns a function that fills a week's empty nights, or explains why it cannot. */
export function useSmartFill(): (weekStartDate: LocalDate) => Promise<void> {
  const navigation = useNavigation();
  const showToast = useToast();
  const readDatabase = useDatabaseRead();
  const updateNights = useUpdateNights();

  function reportFullWeek(weekStartDate: LocalDate): void {
    const date = shiftDate(weekStartDate, DAYS_PER_WEEK);
    showToast({
      kind: 'info',
      message: 'No empty nights to fill',
      detail: 'Every night still to come has a plan.',
      action: {
        label: 'Week after',
        onPress: () =>
          navigation.navigate('Tabs', { screen: 'Week', params: { date } }),
      },
    });
  }

  function reportMissingFavourites(hasFavourites: boolean): void {
    showToast({
      kind: 'info',
      message: hasFavourites
        ? 'You’ve run out of favourites'
        : 'Smart fill needs favourites',
      detail: hasFavourites
        ? 'They’re all in this week already.'
        : 'Save a few meals you like, then try again.',
      action: {
        label: 'Add some',
        onPress: () => navigation.navigate('Tabs', { screen: 'Favourites' }),
      },
    });
  }

  return async weekStartDate => {
    const input = await readDatabase('that week', async connection => {
      const [precedingNight, ...weekNights] = await getNights(
        connection,
        listDates(shiftDate(weekStartDate, -1), DAYS_PER_WEEK + 1),
      );
      const favourites = await listFavourites(connection);
      const mealUsages = await listMealUsages(connection);
      return { precedingNight, weekNights, favourites, mealUsages };
    });
    if (input === null) {
      return;
    }

    const result = fillEmptyNights({
      ...input,
      today: getToday(),
    });
    if (result.changedNights.length > 0) {
      await updateNights({
        nights: result.changedNights,
        message: `Filled ${formatNightCount(result.changedNights.length)}`,
        detail: describeSmartFill(result),
      });
    } else if (result.unfilledCount > 0) {
      reportMissingFavourites(input.favourites.length > 0);
    } else {
      reportFullWeek(weekStartDate);
    }
  };
}
