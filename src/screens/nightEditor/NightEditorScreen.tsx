import type { ReactElement } from 'react';
import StackLayout from '../../components/layout/StackLayout';

export default function NightEditorScreen(): ReactElement {
  return <StackLayout title="Night">{null}</StackLayout>;
}
