import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import type { ViewStyle } from 'react-native';
import { GUTTER } from '../../theme/tokens';
import { TAB_BAR_HEIGHT, useScreenInsets } from './useScreenInsets';

/** Returns the `contentContainerStyle` of a screen's list, which ends clear of the tab bar. */
export function useContentStyle(): ViewStyle {
  const { bottom } = useScreenInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    flexGrow: 1,
    paddingTop: 4,
    paddingHorizontal: GUTTER,
    paddingBottom: bottom + (hasTabBar ? TAB_BAR_HEIGHT : 0) + 12,
  };
}
