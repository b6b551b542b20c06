import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { useContentStyle } from './useContentStyle';

/** A screen's scrolling column. An unbounded list uses a FlatList with `useContentStyle` instead. */
export default function ScrollContent({
  children,
}: Pick<ScrollViewProps, 'children'>): ReactElement {
  const contentStyle = useContentStyle();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    >
      <View className="grow gap-3">{children}</View>
    </ScrollView>
  );
}
