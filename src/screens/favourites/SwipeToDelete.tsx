import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { View, type ViewStyle } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Icon from '../../components/Icon';
import Typography from '../../components/Typography';

const DELETE_THRESHOLD = 110;
/** Swipeable clips by default, which would cut off the card's shadow. */
const CONTAINER_STYLE: ViewStyle = { overflow: 'visible', marginBottom: 8 };

interface SwipeToDeleteProps {
  onSwipingChange(isSwiping: boolean): void;
  onDelete(): Promise<void>;
  children: ReactNode;
}

function renderDeleteAction(): ReactElement {
  return (
    <View
      aria-hidden
      className="flex-1 flex-row items-center justify-end gap-2 rounded-card bg-dangerSurface pr-5"
    >
      <Icon icon={Trash} color="danger" />
      <Typography variant="label" color="danger">
        Remove
      </Typography>
    </View>
  );
}

export default function SwipeToDelete({
  onSwipingChange,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);

  async function deleteRow(): Promise<void> {
    await onDelete();
    // The row is still mounted if the deletion failed.
    swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      containerStyle={CONTAINER_STYLE}
      rightThreshold={DELETE_THRESHOLD}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => onSwipingChange(true)}
      onSwipeableClose={() => onSwipingChange(false)}
      onSwipeableOpen={deleteRow}
    >
      {children}
    </Swipeable>
  );
}
