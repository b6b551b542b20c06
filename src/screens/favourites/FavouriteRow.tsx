import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import DinnerCard from '../../components/DinnerCard';
import { createPicturedMeal } from '../../components/illustration/mealArtwork';
import { useMenuSheet } from '../../components/sheet/useMenuSheet';
import { formatIdeaSummary } from '../../domain/planning/nightDetail';
import type { FavouriteWithIdea } from '../../domain/planning/types';
import { useFavouriteActions } from '../../hooks/favourites/useFavouriteActions';
import { useNightPicker } from '../../hooks/planning/useNightPicker';
import { useOpenSteps } from '../../hooks/ideas/useOpenSteps';
import { usePlanMeal } from '../../hooks/planning/usePlanMeal';
import SwipeToDelete from './SwipeToDelete';

function FavouriteRow({
  favourite,
}: {
  favourite: FavouriteWithIdea;
}): ReactElement {
  const openSteps = useOpenSteps();
  const openMenu = useMenuSheet();
  const pickNight = useNightPicker();
  const planMeal = usePlanMeal();
  const { removeFavourite } = useFavouriteActions();
  const { name, idea } = favourite;

  async function planFavourite(): Promise<void> {
    const date = await pickNight({
      title: 'Add to which night?',
      message: name,
    });
    if (date !== undefined) {
      await planMeal(date, favourite);
    }
  }

  function openFavouriteMenu(): Promise<void> {
    const items = [
      { title: 'Add to a night', icon: CalendarPlus, onSelect: planFavourite },
      idea && {
        title: 'See steps',
        icon: BookOpen,
        onSelect: () => openSteps(idea),
      },
      {
        title: 'Remove from favourites',
        icon: Trash,
        isDestructive: true,
        onSelect: () => removeFavourite(favourite),
      },
    ];
    return openMenu({
      title: 'Your favourite',
      message: name,
      groups: [{ items }],
    });
  }

  return (
    <SwipeToDelete
      testID={`swipe ${name}`}
      onDelete={() => removeFavourite(favourite)}
    >
      <DinnerCard
        meal={createPicturedMeal({ name, idea })}
        detail={idea && formatIdeaSummary(idea)}
        onPress={planFavourite}
        menuButton={{
          label: `Options for ${name}`,
          onPress: openFavouriteMenu,
        }}
      />
    </SwipeToDelete>
  );
}

export default memo(FavouriteRow);
