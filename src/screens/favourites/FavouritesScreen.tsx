import pluralize from 'pluralize';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import FavouriteSearchField from '../../components/FavouriteSearchField';
import ScrollContent from '../../components/layout/ScrollContent';
import TabLayout from '../../components/layout/TabLayout';
import QueryBoundary from '../../components/QueryBoundary';
import StatusPanel from '../../components/StatusPanel';
import { useFavourites } from '../../hooks/useFavourites';
import type { TabRouteProps } from '../../navigation/routes';
import FavouriteList from './FavouriteList';

export default function FavouritesScreen({
  navigation,
}: TabRouteProps<'Favourites'>): ReactElement {
  const favouritesQuery = useFavourites();
  const [query, setQuery] = useState('');
  // A keystroke renders only the field. The list follows in an interruptible render.
  const deferredQuery = useDeferredValue(query);
  const favourites = favouritesQuery.isSuccess ? favouritesQuery.data : [];

  if (favourites.length > 0) {
    return (
      <TabLayout
        subtitle={pluralize('saved meal', favourites.length, true)}
        title="Favourites"
      >
        <View className="px-gutter pb-2 pt-1">
          <FavouriteSearchField query={query} onChange={setQuery} />
        </View>
        <FavouriteList
          favourites={favourites}
          query={deferredQuery}
          onChangeQuery={setQuery}
        />
      </TabLayout>
    );
  }
  return (
    <TabLayout subtitle="Worth making again" title="Favourites">
      <ScrollContent>
        <QueryBoundary query={favouritesQuery} subject="your favourites">
          {() => (
            <StatusPanel
              emojiName="red-heart"
              title="Favourite a meal to see it here"
              message="Tap the heart on a dinner idea, or beside any meal you’ve named."
            >
              <Button
                label="Find a dinner"
                onPress={() => navigation.navigate('Scan')}
              />
            </StatusPanel>
          )}
        </QueryBoundary>
      </ScrollContent>
    </TabLayout>
  );
}
