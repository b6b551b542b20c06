import type { ReactElement } from 'react';
import TabLayout from '../../components/layout/TabLayout';

export default function ScanScreen(): ReactElement {
  return (
    <TabLayout subtitle="Second Supper" title="Scan">
      {null}
    </TabLayout>
  );
}
