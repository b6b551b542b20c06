import type { ReactElement } from 'react';
import StackLayout from '../../components/layout/StackLayout';

export default function HistoryScreen(): ReactElement {
  return <StackLayout title="History">{null}</StackLayout>;
}
