import {
  createBlob,
  createRoundedRect,
  getNoise,
  getPolarPoint,
  type Placement,
  type Shape,
} from './geometry';

/** An ellipse or a rounded rectangle around the origin. */
export interface Area {
  radiusX: number;
  radiusY: number;
  isRectangular?: boolean;
}

const GOLDEN_ANGLE_DEGREES = 137.508;

export function createRoundArea(radius: number): Area {
  return { radiusX: radius, radiusY: radius };
}

export function insetArea(area: Area, inset: number): Area {
  return {
    ...area,
    radiusX: area.radiusX - inset,
    radiusY: area.radiusY - inset,
  };
}

export function createOutline({
  radiusX,
  radiusY,
  isRectangular,
}: Area): Shape {
  return isRectangular
    ? createRoundedRect(radiusX, radiusY, radiusY * 0.4)
    : createBlob(radiusX + 1, radiusY + 1);
}

/** Returns how many circles of `radius` have the same total area as `area`. */
export function countCircles(area: Area, radius: number): number {
  const cornerFactor = area.isRectangular ? 1.2 : 1;
  return Math.ceil((cornerFactor * area.radiusX * area.radiusY) / radius ** 2);
}

/** Spreads `count` placements evenly over `area`, along a sunflower spiral. */
export function scatterInArea(
  count: number,
  area: Area,
  startDegrees = 0,
): Placement[] {
  return Array.from({ length: count }, (_, index) => {
    const { x, y } = getPolarPoint(
      1,
      startDegrees + index * GOLDEN_ANGLE_DEGREES,
    );
    const cornerStretch = area.isRectangular
      ? (x ** 6 + y ** 6) ** (-1 / 6)
      : 1;
    const distance = cornerStretch * Math.sqrt((index + 0.5) / (count - 0.5));
    return {
      x: x * distance * area.radiusX,
      y: y * distance * area.radiusY,
      rotation: 180 * getNoise(index + startDegrees),
    };
  });
}

/** Spaces `count` placements around a circle, each rotated so that its x axis points outwards. */
export function arrangeInRing(
  count: number,
  radius: number,
  startDegrees = -90,
): Placement[] {
  return Array.from({ length: count }, (_, index) => {
    const rotation = startDegrees + (360 * index) / count;
    return { ...getPolarPoint(radius, rotation), rotation };
  });
}

/** Spaces `count` placements from x = -`halfLength` to `halfLength`, arched upwards by `rise`. */
export function arrangeInRow(
  count: number,
  halfLength: number,
  rise = 0,
): Placement[] {
  return Array.from({ length: count }, (_, index) => {
    const position = (2 * index) / (count - 1) - 1;
    return {
      x: position * halfLength,
      y: rise * (position ** 2 - 1) + 2.5 * (-1) ** index,
      rotation: 60 * (position + getNoise(index)),
    };
  });
}

/** Splits `placements` into `groupCount` groups, so that neighbours tend to be in different groups. */
export function interleavePlacements(
  placements: Placement[],
  groupCount: number,
): Placement[][] {
  const groups = Array.from({ length: groupCount }, (): Placement[] => []);
  for (const placement of placements) {
    const proximities = groups.map(group =>
      group.reduce(
        (sum, { x, y }) =>
          sum + 1 / ((x - placement.x) ** 2 + (y - placement.y) ** 2),
        0,
      ),
    );
    groups[proximities.indexOf(Math.min(...proximities))].push(placement);
  }
  return groups;
}
