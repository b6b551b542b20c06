import type { ComponentRef, ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useContentStyle } from './useContentStyle';

interface ScrollContentProps {
  ref?: Ref<ComponentRef<typeof ScrollView>>;
  children: ReactNode;
}

/** A screen's scrolling column. An unbounded list uses a FlatList with `useContentStyle` instead. */
export default function ScrollContent({
  ref,
  children,
}: ScrollContentProps): ReactElement {
  const contentStyle = useContentStyle();
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    >
      <View className="grow gap-3">{children}</View>
    </ScrollView>
  );
}
