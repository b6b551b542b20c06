import type { ReactElement } from 'react';
import { FlatList, type ListRenderItemInfo } from 'react-native';
import Button from '../../components/Button';
import { useContentStyle } from '../../components/layout/useContentStyle';
import StatusPanel from '../../components/StatusPanel';
import { capitalizeText } from '../../domain/formatText';
import { searchMeals } from '../../domain/planning/favourites';
import { mealNameSchema } from '../../domain/planning/nightSchema';
import type { FavouriteWithIdea } from '../../domain/planning/types';
import { useFavouriteActions } from '../../hooks/favourites/useFavouriteActions';
import FavouriteRow from './FavouriteRow';

/** The rendered part of the list, in screen heights. */
const WINDOW_SIZE = 3;
/** A keystroke can replace every rendered row. */
const SEARCH_WINDOW_SIZE = 1.5;
/** Fills a phone's screen with one-line names. */
const INITIAL_ROW_COUNT = 9;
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

export default function FavouriteList({
  favourites,
  query,
  onChangeQuery,
}: FavouriteListProps): ReactElement {
  const contentStyle = useContentStyle();
  const { addFavourite } = useFavouriteActions();
  const newName = mealNameSchema.safeParse(capitalizeText(query.trim())).data;

  return (
    <FlatList
      data={searchMeals(favourites, query)}
      renderItem={renderRow}
      strictMode
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={ROWS_PER_BATCH}
      windowSize={query === '' ? WINDOW_SIZE : SEARCH_WINDOW_SIZE}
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
          {newName !== undefined && (
            <Button
              label={`Add “${newName}”`}
              onPress={() => addFavourite({ name: newName, idea: null })}
            />
          )}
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
