import type { ReactElement } from 'react';
import Typography from './Typography';
import { useAnnouncement } from './useAnnouncement';

export default function FieldError({
  message,
}: {
  message: string;
}): ReactElement {
  useAnnouncement(message);
  return (
    <Typography role="alert" variant="caption" color="danger">
      {message}
    </Typography>
  );
}
