import type { ReactElement } from 'react';
import StackLayout from '../../components/layout/StackLayout';

export default function LicencesScreen(): ReactElement {
  return <StackLayout title="Licences">{null}</StackLayout>;
}
