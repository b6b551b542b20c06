import { memo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { listQuickItems } from '../../domain/confirmation/quickItems';
import { useSetting } from '../../hooks/useSetting';
import QuickItemChip from './QuickItemChip';

/** Recent and common foods in `lineCount` scrolling lines, filled column by column. */
function QuickItemChips({ lineCount }: { lineCount: number }): ReactElement {
  const items = listQuickItems(useSetting('recentItems'));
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
