import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import IconButton from '../../components/IconButton';
import Typography from '../../components/Typography';
import { formatPieces } from '../../domain/foods/formatPieces';
import {
  type ConfirmedItem,
  MAX_PIECES,
  MIN_PIECES,
} from '../../domain/foods/types';
import { MAX_FONT_SCALES } from '../../theme/tokens';

const BUTTONS_WIDTH = 88;
const UNIT_WIDTH = 54;
const DRY_WEIGHT_WIDTH = 80;

interface PieceStepperProps {
  item: ConfirmedItem;
  onChange(pieces: number): void;
}

export default function PieceStepper({
  item,
  onChange,
}: PieceStepperProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const label = formatPieces(item).replace(' (', '\n(');
  const minLabelWidth = label.includes('\n') ? DRY_WEIGHT_WIDTH : UNIT_WIDTH;

  return (
    <View
      className="flex-1 flex-row items-center rounded-hero bg-surfaceMuted"
      style={{
        minWidth:
          BUTTONS_WIDTH +
          minLabelWidth * Math.min(fontScale, MAX_FONT_SCALES.caption),
      }}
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
        className="flex-1 text-center"
      >
        {label}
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
