import clsx from 'clsx';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import TabLayout from '../../components/layout/TabLayout';
import { useContentStyle } from '../../components/layout/useContentStyle';
import { useIsNarrowScreen } from '../../components/layout/useIsNarrowScreen';
import QueryBoundary from '../../components/QueryBoundary';
import { formatLongDate } from '../../domain/planning/localDate';
import { useNightsInContext } from '../../hooks/useNights';
import { useToday } from '../../hooks/useToday';
import PlannedNightCard from './PlannedNightCard';
import PlanningButtons from './PlanningButtons';
import TomorrowCard from './TomorrowCard';
import UnplannedNightCard from './UnplannedNightCard';

export default function TonightScreen(): ReactElement {
  const today = useToday();
  const nightsQuery = useNightsInContext(today, 2);
  const isNarrowScreen = useIsNarrowScreen();
  const { paddingBottom, ...contentStyle } = useContentStyle();
  const isPlanned =
    nightsQuery.isSuccess && nightsQuery.data[0].status !== 'empty';

  // A plan can be taller than the screen, so its buttons are in a fixed footer.
  return (
    <TabLayout subtitle={formatLongDate(today)} title="Tonight">
      <ScrollView
        contentContainerStyle={[contentStyle, !isPlanned && { paddingBottom }]}
      >
        <QueryBoundary query={nightsQuery} subject="your plan">
          {([tonight, tomorrow]) => (
            <View className="gap-3 pb-2">
              {isPlanned ? (
                <PlannedNightCard night={tonight} />
              ) : (
                <UnplannedNightCard night={tonight} />
              )}
              <TomorrowCard night={tomorrow} />
            </View>
          )}
        </QueryBoundary>
      </ScrollView>
      {isPlanned && (
        <View
          className={clsx(
            'flex-row flex-wrap gap-2 pt-2',
            isNarrowScreen ? 'px-3' : 'px-gutter',
          )}
          style={{ paddingBottom }}
        >
          <PlanningButtons date={today} isCompact={isNarrowScreen} />
        </View>
      )}
    </TabLayout>
  );
}
