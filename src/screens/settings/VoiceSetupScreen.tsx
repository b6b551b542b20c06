import type { ReactElement } from 'react';
import StackLayout from '../../components/layout/StackLayout';

export default function VoiceSetupScreen(): ReactElement {
  return <StackLayout title="Voice">{null}</StackLayout>;
}
