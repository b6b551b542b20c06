import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { getDishPaths } from '../../components/illustration/getDishPaths';
import { calculatePictureSize } from '../../components/illustration/MealThumbnail';
import type { ConfirmedItem } from '../../domain/foods/types';
import { generateIdeas } from '../../domain/ideas/generateIdeas';
import {
  BUILT_IN_STYLES,
  type Idea,
  type IdeaFilters,
  MAX_MINUTES_OPTIONS,
} from '../../domain/ideas/types';
import { useTheme } from '../../theme/useTheme';
import { useThumbnailSize } from './useThumbnailSize';

/** Each prefetch is a task of its own, so that input waits for at most one. */
const PREFETCH_INTERVAL_MS = 50;

function createIdeaCache(
  items: ConfirmedItem[],
): (filters: IdeaFilters) => Idea[] {
  const ideasByFilters: Record<string, Idea[]> = {};
  return filters =>
    (ideasByFilters[JSON.stringify(filters)] ??= generateIdeas(items, filters));
}

/** Lists the filters that one tap on a built-in control can select. */
function listAdjacentFilters(filters: IdeaFilters): IdeaFilters[] {
  return [
    ...BUILT_IN_STYLES.map(style => ({ ...filters, style })),
    ...MAX_MINUTES_OPTIONS.map(maxMinutes => ({ ...filters, maxMinutes })),
    { ...filters, vegetarian: !filters.vegetarian },
  ];
}

/** Returns the ideas for `filters`. While the screen is focused, it prefetches the ideas and pictures of adjacent filters. */
export function useIdeas(items: ConfirmedItem[], filters: IdeaFilters): Idea[] {
  const { colorScheme } = useTheme();
  const pictureSize = calculatePictureSize(useThumbnailSize());
  const getIdeas = useMemo(() => createIdeaCache(items), [items]);

  useFocusEffect(
    useCallback(() => {
      const pendingFilters = listAdjacentFilters(filters);
      const timer = setInterval(() => {
        const nextFilters = pendingFilters.shift();
        if (nextFilters === undefined) {
          clearInterval(timer);
          return;
        }
        for (const idea of getIdeas(nextFilters)) {
          getDishPaths(idea, pictureSize, colorScheme);
        }
      }, PREFETCH_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [colorScheme, filters, getIdeas, pictureSize]),
  );

  return getIdeas(filters);
}
