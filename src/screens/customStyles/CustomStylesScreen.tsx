import type { ReactElement } from 'react';
import StackLayout from '../../components/layout/StackLayout';

export default function CustomStylesScreen(): ReactElement {
  return <StackLayout title="Custom styles">{null}</StackLayout>;
}
