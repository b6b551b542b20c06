import type { ReactElement } from 'react';
import StackLayout from '../../components/layout/StackLayout';

export default function PaywallScreen(): ReactElement {
  return <StackLayout title="Pro">{null}</StackLayout>;
}
