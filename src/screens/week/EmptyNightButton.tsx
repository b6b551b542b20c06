import clsx from 'clsx';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import Icon from '../../components/Icon';
import PressTarget, { type PressHandler } from '../../components/PressTarget';
import Typography from '../../components/Typography';
import { STATUS_LABELS } from '../../domain/planning/nights';

interface EmptyNightButtonProps {
  dateLabel: string;
  /** A past night stays editable, but does not prompt for a plan. */
  isPast: boolean;
  onPress: PressHandler;
}

export default function EmptyNightButton({
  dateLabel,
  isPast,
  onPress,
}: EmptyNightButtonProps): ReactElement {
  const label = isPast ? STATUS_LABELS.empty : 'Add dinner';
  return (
    <PressTarget
      aria-label={`${dateLabel}, ${label}`}
      onPress={onPress}
      className={clsx(
        'flex-row items-center gap-3 rounded-card border-border px-5 py-2',
        isPast ? 'min-h-11 border' : 'min-h-[60px] border-2 border-dashed',
      )}
    >
      {!isPast && <Icon icon={Plus} color="textSecondary" />}
      <Typography
        variant={isPast ? 'caption' : 'body'}
        color="textSecondary"
        className="shrink"
      >
        {label}
      </Typography>
    </PressTarget>
  );
}
