import clsx from 'clsx';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { getNightTitle } from '../domain/planning/nights';
import Card from './Card';
import IconButton from './IconButton';
import type { PicturedMeal } from './illustration/mealArtwork';
import MealThumbnail from './illustration/MealThumbnail';
import { useIsNarrowScreen } from './layout/useIsNarrowScreen';
import NotesLine from './NotesLine';
import PressTarget, { type PressHandler } from './PressTarget';
import Typography from './Typography';

/** Above this font scale the title needs the thumbnail's width. */
const MAX_THUMBNAIL_FONT_SCALE = 1.4;

interface DinnerCardProps {
  meal: PicturedMeal;
  detail: string | null;
  notes?: string | null;
  /** Text that screen readers announce before the title. */
  labelPrefix?: string;
  onPress: PressHandler;
  menuButton?: { label: string; onPress: PressHandler };
}

/** A night or a favourite in a list: thumbnail, title, detail line and menu button. */
export default function DinnerCard({
  meal,
  detail,
  notes = null,
  labelPrefix,
  onPress,
  menuButton,
}: DinnerCardProps): ReactElement {
  const thumbnailSize = useIsNarrowScreen() ? 44 : 52;
  const hasThumbnail =
    useWindowDimensions().fontScale <= MAX_THUMBNAIL_FONT_SCALE;
  const title = getNightTitle(meal);
  const label = [labelPrefix, title, detail, notes].filter(Boolean).join(', ');

  return (
    <Card className={clsx('flex-row items-center', !menuButton && 'pr-3')}>
      <PressTarget
        aria-label={label}
        onPress={onPress}
        className="flex-1 flex-row items-center gap-1 py-2 pl-2"
      >
        {hasThumbnail && <MealThumbnail meal={meal} size={thumbnailSize} />}
        <View className="flex-1 pl-1.5">
          <Typography variant="subheading">{title}</Typography>
          {detail !== null && (
            <Typography
              variant="caption"
              color="textSecondary"
              numberOfLines={2}
            >
              {detail}
            </Typography>
          )}
          {notes !== null && <NotesLine notes={notes} />}
        </View>
      </PressTarget>
      {menuButton && (
        <IconButton icon={EllipsisVertical} variant="plain" {...menuButton} />
      )}
    </Card>
  );
}
