import { memo, type ReactElement, useDeferredValue, useMemo } from 'react';
import { ScrollView, View } from 'react-native';
import { listQuickItems } from '../../domain/confirmation/quickItems';
import { useSetting } from '../../hooks/useSetting';
import QuickItemChip from './QuickItemChip';

/** Fills the widest phone. The other chips follow in a background render. */
const INITIAL_COLUMN_COUNT = 5;

/** Recent and common foods in `lineCount` scrolling lines, filled column by column. */
function QuickItemChips({ lineCount }: { lineCount: number }): ReactElement {
  const columnCount = useDeferredValue(Infinity, INITIAL_COLUMN_COUNT);
  // `recentItems` changes as Ideas opens, which must not wait for these chips.
  const recentItems = useDeferredValue(useSetting('recentItems'));
  const items = useMemo(() => listQuickItems(recentItems), [recentItems]);
  const lines = Array.from({ length: lineCount }, (_, lineIndex) =>
    items
      .filter((_item, index) => index % lineCount === lineIndex)
      .slice(0, columnCount),
  );

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      className="-mx-gutter"
    >
      <View className="gap-2 px-gutter">
        {lines.map((lineItems, lineIndex) => (
          <View key={lineIndex} className="flex-row gap-2">
            {lineItems.map(item => (
              <QuickItemChip
                key={`${item.foodKey} ${item.state}`}
                item={item}
              />
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

export default memo(QuickItemChips);
