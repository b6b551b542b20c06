import { type ReactElement, useDeferredValue } from 'react';
import { ScrollView, View } from 'react-native';
import OffscreenContent from '../../components/OffscreenContent';
import { listQuickItems } from '../../domain/confirmation/quickItems';
import type { ConfirmedItem } from '../../domain/foods/types';
import { useSetting } from '../../hooks/useSetting';
import QuickItemChip from './QuickItemChip';

/** Fills the widest phone. */
const INITIAL_COLUMN_COUNT = 5;

function renderChip(item: ConfirmedItem): ReactElement {
  return <QuickItemChip key={`${item.foodKey} ${item.state}`} item={item} />;
}

/** Recent and common foods in `lineCount` scrolling lines, filled column by column. */
export default function QuickItemChips({
  lineCount,
}: {
  lineCount: number;
}): ReactElement {
  // `recentItems` changes as Ideas opens, which must not wait for these chips.
  const recentItems = useDeferredValue(useSetting('recentItems'));
  const items = listQuickItems(recentItems);
  const lines = Array.from({ length: lineCount }, (_, lineIndex) =>
    items.filter((_item, index) => index % lineCount === lineIndex),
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
            {lineItems.slice(0, INITIAL_COLUMN_COUNT).map(renderChip)}
            <OffscreenContent>
              {lineItems.slice(INITIAL_COLUMN_COUNT).map(renderChip)}
            </OffscreenContent>
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
