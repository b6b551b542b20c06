import type { ReactElement } from 'react';
import StackLayout from '../../components/layout/StackLayout';

export default function TemplatesScreen(): ReactElement {
  return <StackLayout title="Templates">{null}</StackLayout>;
}
