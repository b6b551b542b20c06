import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useIsPro } from '../hooks/billing/useIsPro';
import Button from './Button';
import ScrollContent from './layout/ScrollContent';
import StatusPanel from './StatusPanel';

interface ProBoundaryProps {
  /** Completes "Your … are safe", such as `past weeks`. */
  subject: string;
  children: ReactNode;
}

/** Replaces a Pro screen's content with a lock if the subscription ends while it is open. */
export default function ProBoundary({
  subject,
  children,
}: ProBoundaryProps): ReactNode {
  const navigation = useNavigation();
  if (useIsPro()) {
    return children;
  }
  return (
    <ScrollContent>
      <StatusPanel
        emojiName="locked"
        title="This needs Pro"
        message={`Your ${subject} are safe on this phone, and come back when you subscribe.`}
      >
        <Button
          label="Upgrade to Pro"
          onPress={() => navigation.navigate('Paywall')}
        />
      </StatusPanel>
    </ScrollContent>
  );
}
