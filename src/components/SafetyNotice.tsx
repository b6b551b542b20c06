import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { SAFETY_NOTE } from '../domain/safetyNote';
import Notice from './Notice';

export default function SafetyNotice({
  title,
}: {
  title: string;
}): ReactElement {
  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      title={title}
      message={SAFETY_NOTE}
    />
  );
}
