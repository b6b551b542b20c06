import type { ReactElement } from 'react';
import Badge from '../../components/Badge';
import { MIN_CHECKED_CONFIDENCE } from '../../domain/confirmation/types';

export default function ConfidenceBadge({
  confidence,
}: {
  confidence: number | undefined;
}): ReactElement {
  if (confidence === undefined) {
    return <Badge tone="success" label="Added by you" />;
  }
  const percentage = `${Math.round(confidence * 100)}%`;
  return confidence >= MIN_CHECKED_CONFIDENCE ? (
    <Badge tone="success" label={`Likely · ${percentage}`} />
  ) : (
    <Badge tone="warning" label={`Not sure · ${percentage}`} />
  );
}
