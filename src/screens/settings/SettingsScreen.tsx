import type { ReactElement } from 'react';
import TabLayout from '../../components/layout/TabLayout';

export default function SettingsScreen(): ReactElement {
  return (
    <TabLayout subtitle="Second Supper" title="Settings">
      {null}
    </TabLayout>
  );
}
