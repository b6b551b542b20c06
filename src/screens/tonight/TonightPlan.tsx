import clsx from 'clsx';
import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useContentStyle } from '../../components/layout/useContentStyle';
import { useIsNarrowScreen } from '../../components/layout/useIsNarrowScreen';
import type { NightInContext } from '../../domain/planning/types';
import PlannedNightCard from './PlannedNightCard';
import PlanningButtons from './PlanningButtons';
import TomorrowCard from './TomorrowCard';

const MAX_STICKY_BUTTONS_HEIGHT = 80;

interface TonightPlanProps {
  tonight: NightInContext;
  tomorrow: NightInContext;
}

/** The buttons stay visible below a plan that scrolls, unless large text makes them too tall for that. */
export default function TonightPlan({
  tonight,
  tomorrow,
}: TonightPlanProps): ReactElement {
  const isNarrowScreen = useIsNarrowScreen();
  const { paddingBottom } = useContentStyle();
  const [isSticky, setIsSticky] = useState(true);

  const buttons = (
    <View
      className={clsx(
        'flex-row flex-wrap gap-2 pt-2',
        isNarrowScreen ? 'px-3' : 'px-gutter',
      )}
      style={{ marginBottom: paddingBottom }}
      onLayout={({ nativeEvent }) =>
        setIsSticky(nativeEvent.layout.height <= MAX_STICKY_BUTTONS_HEIGHT)
      }
    >
      <PlanningButtons date={tonight.date} isCompact={isNarrowScreen} />
    </View>
  );

  return (
    <>
      <View className="shrink">
        <ScrollView>
          <View className="gap-3 px-gutter pb-1.5 pt-1">
            <PlannedNightCard night={tonight} />
            <TomorrowCard night={tomorrow} />
          </View>
          {!isSticky && buttons}
        </ScrollView>
      </View>
      {isSticky && buttons}
    </>
  );
}
