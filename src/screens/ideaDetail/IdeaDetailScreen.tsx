import type { ReactElement } from 'react';
import StackLayout from '../../components/layout/StackLayout';

export default function IdeaDetailScreen(): ReactElement {
  return <StackLayout title="Idea">{null}</StackLayout>;
}
