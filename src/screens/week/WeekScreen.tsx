import type { ReactElement } from 'react';
import TabLayout from '../../components/layout/TabLayout';

export default function WeekScreen(): ReactElement {
  return (
    <TabLayout subtitle="Second Supper" title="Week">
      {null}
    </TabLayout>
  );
}
