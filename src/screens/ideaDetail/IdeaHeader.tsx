import clsx from 'clsx';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import IconButton from '../../components/IconButton';
import BackButton from '../../components/layout/BackButton';
import { useScreenInsets } from '../../components/layout/useScreenInsets';
import Typography from '../../components/Typography';
import type { Idea } from '../../domain/ideas/types';
import { useFavouriteActions } from '../../hooks/favourites/useFavouriteActions';
import { useFavourites } from '../../hooks/favourites/useFavourites';

interface IdeaHeaderProps {
  idea: Idea;
  /** Whether the picture has scrolled away, so that the header needs a background and a title. */
  isOpaque: boolean;
}

export default function IdeaHeader({
  idea,
  isOpaque,
}: IdeaHeaderProps): ReactElement {
  const { top } = useScreenInsets();
  const { addFavourite, removeFavourite } = useFavouriteActions();
  const favourite = useFavourites().data?.find(
    ({ ideaId }) => ideaId === idea.id,
  );

  return (
    <View
      pointerEvents="box-none"
      className={clsx(
        'absolute inset-x-0 top-0 z-10 flex-row items-center justify-between gap-3 border-border px-gutter pb-2',
        isOpaque && 'border-b bg-background',
      )}
      style={{ paddingTop: top }}
    >
      <BackButton />
      {isOpaque && (
        <Typography variant="heading" numberOfLines={1} className="flex-1">
          {idea.title}
        </Typography>
      )}
      <IconButton
        icon={Heart}
        label={favourite ? 'Remove from favourites' : 'Favourite'}
        isFilled={favourite !== undefined}
        onPress={() =>
          favourite
            ? removeFavourite(favourite)
            : addFavourite({ name: idea.title, idea })
        }
      />
    </View>
  );
}
