import Plus from 'lucide-react-native/icons/plus';
import pluralize from 'pluralize';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import BackgroundMount from '../../components/BackgroundMount';
import Button from '../../components/Button';
import FavouriteSearchField from '../../components/FavouriteSearchField';
import IconButton from '../../components/IconButton';
import ScrollContent from '../../components/layout/ScrollContent';
import TabScreenLayout from '../../components/layout/TabScreenLayout';
import QueryBoundary from '../../components/QueryBoundary';
import StatusPanel from '../../components/StatusPanel';
import { useFavourites } from '../../hooks/favourites/useFavourites';
import type { TabRouteProps } from '../../navigation/routes';
import FavouriteList from './FavouriteList';
import { useFavouriteForm } from './useFavouriteForm';

export default function FavouritesScreen({
  navigation,
}: TabRouteProps<'Favourites'>): ReactElement {
  const favouritesQuery = useFavourites();
  const [query, setQuery] = useState('');
  // A keystroke renders only the field. The list follows in an interruptible render.
  const deferredQuery = useDeferredValue(query);
  const favourites = favouritesQuery.isSuccess ? favouritesQuery.data : [];
  const openFavouriteForm = useFavouriteForm(favourites);

  function addByName(): Promise<void> {
    // A search could hide the new row.
    setQuery('');
    return openFavouriteForm();
  }

  const addButton = favouritesQuery.isSuccess && (
    <IconButton icon={Plus} label="Add a favourite" onPress={addByName} />
  );

  if (favourites.length > 0) {
    return (
      <TabScreenLayout
        subtitle={pluralize('saved meal', favourites.length, true)}
        title="Favourites"
        actions={addButton}
      >
        <View className="px-gutter pb-2 pt-1">
          <FavouriteSearchField query={query} onChange={setQuery} />
        </View>
        <BackgroundMount>
          <FavouriteList
            favourites={favourites}
            query={deferredQuery}
            onChangeQuery={setQuery}
          />
        </BackgroundMount>
      </TabScreenLayout>
    );
  }
  return (
    <TabScreenLayout
      subtitle="Worth making again"
      title="Favourites"
      actions={addButton}
    >
      <ScrollContent>
        <QueryBoundary query={favouritesQuery} subject="your favourites">
          {() => (
            <StatusPanel
              emojiName="red-heart"
              title="Favourite a meal to see it here"
              message="Add a meal you often cook, or tap the heart on a dinner idea."
            >
              <Button label="Add a meal" icon={Plus} onPress={addByName} />
              <Button
                label="Find a dinner"
                variant="secondary"
                onPress={() => navigation.navigate('Scan')}
              />
            </StatusPanel>
          )}
        </QueryBoundary>
      </ScrollContent>
    </TabScreenLayout>
  );
}
