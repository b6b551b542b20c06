import { type ReactElement, useEffect, useState } from 'react';
import ScrollContent from '../../components/layout/ScrollContent';
import StackScreenLayout from '../../components/layout/StackScreenLayout';
import QueryBoundary from '../../components/QueryBoundary';
import { useToast } from '../../components/toast/ToastContext';
import { formatLongDate } from '../../domain/planning/localDate';
import { useNights } from '../../hooks/planning/useNights';
import { useDeferredWhilePreloaded } from '../../hooks/preloading/useDeferredWhilePreloaded';
import { useIsPreloaded } from '../../hooks/preloading/useIsPreloaded';
import type { StackRouteProps } from '../../navigation/routes';
import NightForm from './NightForm';

export default function NightEditorScreen({
  route,
}: StackRouteProps<'NightEditor'>): ReactElement {
  const { date } = route.params;
  const nightsQuery = useNights(date, 1);
  const night = useDeferredWhilePreloaded(nightsQuery.data?.[0]);
  const showToast = useToast();
  const isOpen = !useIsPreloaded();
  const [wasFormDisplayed, setWasFormDisplayed] = useState(false);
  // After a failed reload `night` is outdated. Only a form that was displayed stays, so typed text is kept.
  const hasForm =
    night !== undefined && (!nightsQuery.isError || wasFormDisplayed);
  if (hasForm && isOpen && !wasFormDisplayed) {
    setWasFormDisplayed(true);
  }

  // A toast from the previous screen would appear to describe this night.
  useEffect(() => {
    if (isOpen) {
      showToast(null);
    }
  }, [isOpen, showToast]);

  if (hasForm) {
    return <NightForm night={night} isOpen={isOpen} />;
  }
  return (
    <StackScreenLayout title={formatLongDate(date)}>
      <ScrollContent>
        <QueryBoundary query={nightsQuery} subject="this night">
          {() => null}
        </QueryBoundary>
      </ScrollContent>
    </StackScreenLayout>
  );
}
