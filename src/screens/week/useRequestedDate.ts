import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { LocalDate } from '../../domain/planning/types';
import type { TabRouteProps } from '../../navigation/routes';

type WeekProps = TabRouteProps<'Week'>;

/**
 * Returns the date whose week is displayed, and its setter. Navigating with a date sets it, and a tab
 * press clears it. It is state because changing a route parameter renders every navigator.
 */
export function useRequestedDate(): [
  LocalDate | undefined,
  (date: LocalDate) => void,
] {
  const navigation = useNavigation<WeekProps['navigation']>();
  const { params } = useRoute<WeekProps['route']>();
  const [date, setDate] = useState(params?.date);
  const [appliedParams, setAppliedParams] = useState(params);

  if (params !== appliedParams) {
    setAppliedParams(params);
    setDate(params?.date);
  }
  useEffect(
    () => navigation.addListener('tabPress', () => setDate(undefined)),
    [navigation],
  );

  return [date, setDate];
}
