import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const SWEEP_TIMING = { duration: 1600, easing: Easing.inOut(Easing.quad) };

/** Fills its parent with the photo at `uri`, under a line that sweeps up and down. */
export default function AnalysedPhoto({ uri }: { uri: string }): ReactElement {
  const sweepOffset = useSharedValue(0);
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: sweepOffset.get() }],
  }));

  return (
    <View
      className="absolute inset-0 bg-surface"
      onLayout={({ nativeEvent: { layout } }) =>
        sweepOffset.set(
          withRepeat(withTiming(layout.height, SWEEP_TIMING), -1, true),
        )
      }
    >
      <Image
        accessible
        aria-label="The photo being checked"
        source={{ uri }}
        style={StyleSheet.absoluteFill}
      />
      <View className="absolute inset-0 bg-background opacity-25" />
      <Animated.View style={sweepStyle}>
        <View className="absolute -top-3 h-7 w-full bg-accent opacity-25" />
        <View className="h-[3px] bg-accent" />
      </Animated.View>
    </View>
  );
}
