import type { ReactElement } from 'react';
import StackLayout from '../../components/layout/StackLayout';

export default function PrivacyScreen(): ReactElement {
  return <StackLayout title="Privacy">{null}</StackLayout>;
}
