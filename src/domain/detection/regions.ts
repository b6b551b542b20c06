import type { PhotoRegion } from './types';

/** Returns tiles of 1 / `divisor` of each side, each overlapping its neighbours by half. */
function createTiles(divisor: number): PhotoRegion[] {
  const size = 1 / divisor;
  const offsets = Array.from(
    { length: 2 * divisor - 1 },
    (_, index) => (index * size) / 2,
  );
  return offsets.flatMap(y =>
    offsets.map(x => ({ x, y, width: size, height: size })),
  );
}

/** The whole photo, then 3×3 and 5×5 tiles. A labeler names one object in each region. */
export const PHOTO_REGIONS: PhotoRegion[] = [1, 2, 3].flatMap(createTiles);
