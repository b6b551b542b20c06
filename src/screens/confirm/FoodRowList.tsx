import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  FadeIn,
  LayoutAnimationConfig,
  LinearTransition,
} from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import Button from '../../components/Button';
import StatusPanel from '../../components/StatusPanel';
import { useStores } from '../../stores/StoresContext';
import StoredFoodRow from './StoredFoodRow';
import { useRowActions } from './useRowActions';

const ROW_ANIMATIONS = {
  entering: FadeIn.duration(180),
  layout: LinearTransition.duration(180),
};

export default function FoodRowList(): ReactElement {
  const { scanSession } = useStores();
  const rowIds = useStore(
    scanSession,
    useShallow(({ rows }) => rows.map(row => row.id)),
  );
  const previousItems = useStore(scanSession, session => session.previousItems);
  const latestPhotoUri = useStore(scanSession, ({ photoUris }) =>
    photoUris.at(-1),
  );
  const { addItem } = useRowActions();

  if (rowIds.length === 0) {
    return (
      <StatusPanel
        emojiName="basket"
        title="Your list is empty"
        message="Tap a food above, or type several at once, such as “leftover rice, 2 eggs and peas”."
      >
        {previousItems.length > 0 && (
          <Button
            label="Use your last list again"
            variant="secondary"
            icon={RotateCcw}
            onPress={() => [...previousItems].reverse().forEach(addItem)}
          />
        )}
      </StatusPanel>
    );
  }
  return (
    // A photo's rows arrive as the preloaded screen opens, so they mount a new list without animation.
    <LayoutAnimationConfig key={latestPhotoUri} skipEntering>
      <View className="gap-3">
        {rowIds.map(rowId => (
          <Animated.View key={rowId} {...ROW_ANIMATIONS}>
            <StoredFoodRow rowId={rowId} />
          </Animated.View>
        ))}
      </View>
    </LayoutAnimationConfig>
  );
}
