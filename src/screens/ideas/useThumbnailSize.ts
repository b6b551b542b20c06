import { useIsNarrowScreen } from '../../components/layout/useIsNarrowScreen';

/** Returns the size of an idea card's thumbnail in points. */
export function useThumbnailSize(): number {
  return useIsNarrowScreen() ? 88 : 112;
}
