import type { ReactElement } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import ScrollContent from '../../components/layout/ScrollContent';
import { useScreenInsets } from '../../components/layout/useScreenInsets';
import type { PressHandler } from '../../components/PressTarget';
import StatusPanel from '../../components/StatusPanel';

const EXPLANATIONS = {
  startup: {
    title: 'We couldn’t open your plans',
    message:
      'Nothing has been deleted. Check that your phone has free space and the app is up to date, then try again.',
  },
  render: {
    title: 'Something went wrong',
    message:
      'That screen couldn’t be shown. Your plans and favourites are still here.',
  },
};

interface RecoveryScreenProps {
  cause: keyof typeof EXPLANATIONS;
  onRetry: PressHandler;
}

export default function RecoveryScreen({
  cause,
  onRetry,
}: RecoveryScreenProps): ReactElement {
  const { top } = useScreenInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: top }}>
      <ScrollContent>
        <StatusPanel emojiName="cooking" {...EXPLANATIONS[cause]}>
          <Button label="Try again" onPress={onRetry} />
        </StatusPanel>
      </ScrollContent>
    </View>
  );
}
