import type { ReactElement } from 'react';
import { View } from 'react-native';
import ScrollContent from '../../components/layout/ScrollContent';
import StackScreenLayout from '../../components/layout/StackScreenLayout';
import QueryBoundary from '../../components/QueryBoundary';
import Typography from '../../components/Typography';
import { getWidgetContent } from '../../domain/planning/widgetSnapshot';
import { useToday } from '../../hooks/useToday';
import { useWidgetSnapshot } from '../../hooks/widget/useWidgetSnapshot';
import { useServices } from '../../services/ServicesContext';
import { SETUP_GUIDES } from './setupGuides';
import SetupSteps from './SetupSteps';
import VoiceAnswer from './VoiceAnswer';
import WidgetPreview from './WidgetPreview';

export default function VoiceSetupScreen(): ReactElement {
  const guide = SETUP_GUIDES[useServices().device.platform];
  const today = useToday();
  const snapshotQuery = useWidgetSnapshot();
  const answer = snapshotQuery.isSuccess
    ? getWidgetContent(snapshotQuery.data, today).tonight.spokenText
    : null;

  return (
    <StackScreenLayout title="Widget and voice">
      <ScrollContent>
        <View>
          <QueryBoundary query={snapshotQuery} subject="your plan">
            {snapshot => (
              <WidgetPreview {...getWidgetContent(snapshot, today)} />
            )}
          </QueryBoundary>
        </View>
        <Typography role="heading" variant="heading" className="mt-2">
          Add the widget
        </Typography>
        <SetupSteps steps={guide.widgetSteps} />
        <Typography role="heading" variant="heading" className="mt-2">
          {guide.voiceTitle}
        </Typography>
        <VoiceAnswer question={guide.question} answer={answer} />
        <SetupSteps steps={guide.voiceSteps} />
      </ScrollContent>
    </StackScreenLayout>
  );
}
