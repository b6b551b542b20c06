import type { ReactElement } from 'react';
import ScrollContent from '../../components/layout/ScrollContent';
import TabScreenLayout from '../../components/layout/TabScreenLayout';
import QueryBoundary from '../../components/QueryBoundary';
import { formatLongDate } from '../../domain/planning/localDate';
import { useNightsInContext } from '../../hooks/planning/useNights';
import { useScreenPreload } from '../../hooks/preloading/useScreenPreload';
import { useToday } from '../../hooks/useToday';
import TomorrowCard from './TomorrowCard';
import TonightPlan from './TonightPlan';
import UnplannedNightCard from './UnplannedNightCard';

export default function TonightScreen(): ReactElement {
  const today = useToday();
  const nightsQuery = useNightsInContext(today, 2);
  const { isSuccess, data: nights } = nightsQuery;

  useScreenPreload(
    isSuccess ? [{ name: 'NightEditor', params: { date: today } }] : [],
  );

  return (
    <TabScreenLayout subtitle={formatLongDate(today)} title="Tonight">
      {isSuccess && nights[0].status !== 'empty' ? (
        <TonightPlan tonight={nights[0]} tomorrow={nights[1]} />
      ) : (
        <ScrollContent>
          <QueryBoundary query={nightsQuery} subject="your plan">
            {([tonight, tomorrow]) => (
              <>
                <UnplannedNightCard night={tonight} />
                <TomorrowCard night={tomorrow} />
              </>
            )}
          </QueryBoundary>
        </ScrollContent>
      )}
    </TabScreenLayout>
  );
}
