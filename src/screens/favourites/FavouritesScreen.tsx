import type { ReactElement } from 'react';
import TabLayout from '../../components/layout/TabLayout';

export default function FavouritesScreen(): ReactElement {
  return (
    <TabLayout subtitle="Second Supper" title="Favourites">
      {null}
    </TabLayout>
  );
}
