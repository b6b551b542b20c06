import clsx from 'clsx';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import IconButton from '../../components/IconButton';
import { useIsNarrowScreen } from '../../components/layout/useIsNarrowScreen';
import Typography from '../../components/Typography';
import { formatPieces } from '../../domain/foods/formatPieces';
import {
  type ConfirmedItem,
  MAX_PIECES,
  MIN_PIECES,
} from '../../domain/foods/types';

interface PieceStepperProps {
  item: ConfirmedItem;
  onChange(pieces: number): void;
}

export default function PieceStepper({
  item,
  onChange,
}: PieceStepperProps): ReactElement {
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <View
      className={clsx(
        'max-w-full grow flex-row items-center justify-between rounded-full bg-surfaceMuted',
        !isNarrowScreen && 'min-w-[164px]',
      )}
    >
      <IconButton
        icon={Minus}
        label={`Fewer ${item.label}`}
        variant="inset"
        isDisabled={item.pieces <= MIN_PIECES}
        onPress={() => onChange(item.pieces - 1)}
      />
      <Typography
        aria-live="polite"
        variant="captionBold"
        className="-mx-1 shrink text-center"
      >
        {formatPieces(item).replace(' (', '\n(')}
      </Typography>
      <IconButton
        icon={Plus}
        label={`More ${item.label}`}
        variant="inset"
        isDisabled={item.pieces >= MAX_PIECES}
        onPress={() => onChange(item.pieces + 1)}
      />
    </View>
  );
}
