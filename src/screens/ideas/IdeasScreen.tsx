import type { ReactElement } from 'react';
import StackLayout from '../../components/layout/StackLayout';

export default function IdeasScreen(): ReactElement {
  return <StackLayout title="Ideas">{null}</StackLayout>;
}
