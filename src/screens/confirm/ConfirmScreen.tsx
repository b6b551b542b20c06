import type { ReactElement } from 'react';
import StackLayout from '../../components/layout/StackLayout';

export default function ConfirmScreen(): ReactElement {
  return <StackLayout title="Confirm">{null}</StackLayout>;
}
