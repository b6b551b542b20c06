import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useIsPro } from '../hooks/billing/useIsPro';
import Badge from './Badge';

/** Marks a locked action. Renders nothing for a subscriber. */
export default function ProBadge(): ReactElement | null {
  return useIsPro() ? null : <Badge label="Pro" tone="warning" icon={Lock} />;
}
