import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps, ReactElement } from 'react';
import Notice from '../../components/Notice';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { CheckoutIssue } from './useCheckout';

const NOTICES: Record<CheckoutIssue, ComponentProps<typeof Notice>> = {
  unreachable: {
    tone: 'danger',
    icon: WifiOff,
    title: 'Store unreachable.',
    message: 'Check your connection. The rest of the app works offline.',
  },
  unavailable: {
    tone: 'danger',
    icon: CircleAlert,
    title: 'Pro can’t be bought right now.',
    message: 'Check you’re signed in to the store and purchases are allowed.',
  },
  refused: {
    tone: 'neutral',
    icon: Info,
    title: 'That didn’t go through.',
    message: 'Nothing has changed.',
  },
  pending: {
    tone: 'warning',
    icon: Hourglass,
    title: 'Purchase pending.',
    message: 'Pro unlocks as soon as the payment is approved.',
  },
  nothingToRestore: {
    tone: 'neutral',
    icon: Info,
    title: 'Nothing to restore.',
    message: 'This store account has no active subscription.',
  },
};

export default function CheckoutNotice({
  issue,
}: {
  issue: CheckoutIssue;
}): ReactElement {
  const notice = NOTICES[issue];
  useAnnouncement(`${notice.title} ${notice.message}`);
  return <Notice {...notice} />;
}
