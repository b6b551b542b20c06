import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import Icon from '../../components/Icon';
import Typography from '../../components/Typography';

export const SWIPE_ACTIVATION_DISTANCE = 10;
const DELETE_DISTANCE = 110;
/** A release adds the distance that its velocity covers in this time. */
const PROJECTION_SECONDS = 0.05;
const RELEASE_SPRING = { duration: 200, dampingRatio: 1 };

interface SwipeToDeleteProps {
  testID: string;
  onDelete(): Promise<void>;
  children: ReactNode;
}

/** Uses one pan gesture, because a Swipeable in each row makes the list slow to mount. */
export default function SwipeToDelete({
  testID,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const { width } = useSafeAreaFrame();
  // True from the start of a drag until the row is back at rest. The delete action is mounted only then.
  const [isSwiping, setIsSwiping] = useState(false);
  const offset = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  function closeRow(): void {
    'worklet';
    offset.set(
      withSpring(0, RELEASE_SPRING, isFinished => {
        if (isFinished) {
          scheduleOnRN(setIsSwiping, false);
        }
      }),
    );
  }

  async function deleteRow(): Promise<void> {
    await onDelete();
    // The row is still mounted if the deletion failed.
    closeRow();
  }

  const panGesture = Gesture.Pan()
    .withTestId(testID)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(({ translationX }) => offset.set(Math.min(translationX, 0)))
    .onEnd(({ translationX, velocityX }, isReleased) => {
      const distance = -(translationX + velocityX * PROJECTION_SECONDS);
      if (!isReleased || distance <= DELETE_DISTANCE) {
        closeRow();
        return;
      }
      offset.set(
        withSpring(-width, RELEASE_SPRING, isFinished => {
          if (isFinished) {
            scheduleOnRN(deleteRow);
          }
        }),
      );
    });

  return (
    <View className="mb-2">
      {isSwiping && (
        <View
          aria-hidden
          className="absolute inset-0 flex-row items-center justify-end gap-2 rounded-card bg-dangerSurface pr-5"
        >
          <Icon icon={Trash} color="danger" />
          <Typography variant="label" color="danger">
            Remove
          </Typography>
        </View>
      )}
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <Animated.View style={rowStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}
