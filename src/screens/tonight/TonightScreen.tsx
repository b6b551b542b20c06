import type { ReactElement } from 'react';
import TabLayout from '../../components/layout/TabLayout';

export default function TonightScreen(): ReactElement {
  return (
    <TabLayout subtitle="Second Supper" title="Tonight">
      {null}
    </TabLayout>
  );
}
