import { useNavigation } from '@react-navigation/native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { FlatList, View } from 'react-native';
import BackgroundMount from '../../components/BackgroundMount';
import Button from '../../components/Button';
import ScrollContent from '../../components/layout/ScrollContent';
import { useContentStyle } from '../../components/layout/useContentStyle';
import QueryBoundary from '../../components/QueryBoundary';
import Spinner from '../../components/Spinner';
import StatusPanel from '../../components/StatusPanel';
import Typography from '../../components/Typography';
import type { LocalDate, NightWithIdeas } from '../../domain/planning/types';
import PastWeekCard from './PastWeekCard';
import { useHasOpened } from '../../hooks/preloading/useHasOpened';

interface PastWeekListProps {
  query: UseInfiniteQueryResult<NightWithIdeas[][]>;
  currentWeekStartDate: LocalDate;
}

export default function PastWeekList({
  query,
  currentWeekStartDate,
}: PastWeekListProps): ReactElement {
  const navigation = useNavigation();
  const contentStyle = useContentStyle();
  const hasOpened = useHasOpened();
  const {
    data: weeks,
    hasNextPage,
    isFetching,
    isError,
    fetchNextPage,
  } = query;
  // `onEndReached` is called once for each length, possibly while the query is reloading.
  const [weekCountAtEnd, setWeekCountAtEnd] = useState(0);
  const shouldFetchNextPage =
    weekCountAtEnd === weeks?.length && hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (shouldFetchNextPage) {
      fetchNextPage();
    }
  }, [fetchNextPage, shouldFetchNextPage]);

  if (!weeks?.length) {
    return (
      <ScrollContent>
        <QueryBoundary query={query} subject="your history">
          {() => (
            <StatusPanel
              emojiName="spiral-calendar"
              title="No past weeks yet"
              message="Each week you plan is kept here once it’s over, ready to use again."
            >
              <Button
                label="Plan this week"
                onPress={() =>
                  navigation.navigate(
                    'Tabs',
                    { screen: 'Week', params: { date: currentWeekStartDate } },
                    { pop: true },
                  )
                }
              />
            </StatusPanel>
          )}
        </QueryBoundary>
      </ScrollContent>
    );
  }

  const footer = (
    <QueryBoundary query={query} subject="earlier weeks">
      {() => (
        <View className="items-center py-3">
          {query.hasNextPage ? (
            <Spinner />
          ) : (
            <Typography variant="caption" color="textSecondary">
              That’s where it all began.
            </Typography>
          )}
        </View>
      )}
    </QueryBoundary>
  );

  return (
    // A query result renders synchronously, which would block Week while it preloads this screen.
    <BackgroundMount>
      <FlatList
        data={weeks}
        keyExtractor={([firstNight]) => firstNight.date}
        renderItem={({ item }) => (
          <View className="pb-3">
            <PastWeekCard
              nights={item}
              currentWeekStartDate={currentWeekStartDate}
            />
          </View>
        )}
        initialNumToRender={3}
        maxToRenderPerBatch={1}
        windowSize={hasOpened ? 5 : 1}
        contentContainerStyle={contentStyle}
        ListFooterComponent={footer}
        onEndReached={() => setWeekCountAtEnd(weeks.length)}
      />
    </BackgroundMount>
  );
}
