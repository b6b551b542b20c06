import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { collapseWhitespace } from '../domain/normalizeText';
import Icon from './Icon';
import Typography from './Typography';

/** A night's notes, truncated to one line. */
export default function NotesLine({ notes }: { notes: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <Icon icon={StickyNote} size={13} color="accent" />
      <Typography
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        className="flex-1"
      >
        {collapseWhitespace(notes)}
      </Typography>
    </View>
  );
}
