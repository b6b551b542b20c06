import { memo, type ReactElement } from 'react';
import { FlatList, type ListRenderItemInfo } from 'react-native';
import Button from '../../components/Button';
import { useContentStyle } from '../../components/layout/useContentStyle';
import StatusPanel from '../../components/StatusPanel';
import { searchFavourites } from '../../domain/planning/favourites';
import type { FavouriteWithIdea } from '../../domain/planning/types';
import FavouriteRow from './FavouriteRow';

/** The rendered part of the list, in screen heights. */
const WINDOW_SIZE = 3;
/** Small batches keep each uninterruptible render short while the user types. */
const ROWS_PER_BATCH = 4;

interface FavouriteListProps {
  favourites: FavouriteWithIdea[];
  query: string;
  onChangeQuery(query: string): void;
}

function renderRow({
  item,
}: ListRenderItemInfo<FavouriteWithIdea>): ReactElement {
  return <FavouriteRow favourite={item} />;
}

function FavouriteList({
  favourites,
  query,
  onChangeQuery,
}: FavouriteListProps): ReactElement {
  const contentStyle = useContentStyle();
  return (
    <FlatList
      data={searchFavourites(favourites, query)}
      renderItem={renderRow}
      maxToRenderPerBatch={ROWS_PER_BATCH}
      windowSize={WINDOW_SIZE}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
      ListEmptyComponent={
        <StatusPanel
          emojiName="magnifying-glass-tilted-left"
          title="No favourites match"
          message="Try a shorter word."
        >
          <Button
            label="Show all favourites"
            variant="secondary"
            onPress={() => onChangeQuery('')}
          />
        </StatusPanel>
      }
    />
  );
}

export default memo(FavouriteList);
