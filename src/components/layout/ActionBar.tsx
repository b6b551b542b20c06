import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useScreenInsets } from './useScreenInsets';

/** The fixed footer of a pushed screen. Buttons with the `grow` class share a row, or wrap. */
export default function ActionBar({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { bottom } = useScreenInsets();
  return (
    <View
      className="flex-row flex-wrap gap-2 border-t border-border bg-background px-gutter pt-3"
      style={{ paddingBottom: bottom }}
    >
      {children}
    </View>
  );
}
