import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 64;
const MIN_EDGE_INSET = 12;

interface ScreenInsets {
  /** Distance from the top of the screen to a header. */
  top: number;
  /** Distance from the bottom of the screen to a footer, a sheet's content or the tab bar. */
  bottom: number;
}

export function useScreenInsets(): ScreenInsets {
  const { top, bottom } = useSafeAreaInsets();
  return {
    top: Math.max(top, MIN_EDGE_INSET) + 8,
    bottom: Math.max(bottom, MIN_EDGE_INSET),
  };
}
