import type { ReactElement } from 'react';
import StackLayout from '../../components/layout/StackLayout';

export default function CustomStyleEditorScreen(): ReactElement {
  return <StackLayout title="Style">{null}</StackLayout>;
}
