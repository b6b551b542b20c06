/** A coordinate pair of SVG path data. `prefix` is its command letter, or a space. */
interface PathPoint {
  prefix: string;
  x: number;
  y: number;
}

/** One or more subpaths. Concatenating shapes merges them into one path. */
export type Shape = PathPoint[];

interface Point {
  x: number;
  y: number;
}

/** A transform that rotates clockwise by `rotation` degrees and then translates. */
export interface Placement extends Point {
  rotation?: number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Parses path data that has only absolute M, L, Q and C commands and `x,y` pairs. */
export function parseShape(pathData: string): Shape {
  return pathData.split(' ').map(token => {
    const prefix = /^[MLQC]/.test(token) ? token[0] : ' ';
    const [x, y] = token.replace(prefix, '').split(',').map(Number);
    return { prefix, x, y };
  });
}

const UNIT_CIRCLE = parseShape(
  'M1,0 C1,.552 .552,1 0,1 C-.552,1 -1,.552 -1,0 C-1,-.552 -.552,-1 0,-1 C.552,-1 1,-.552 1,0',
);

/** Returns a pseudorandom number from -1 to 1 that depends only on `seed`. */
export function getNoise(seed: number): number {
  return (Math.sin(seed * 91.7 + 4.3) * 7531.9) % 1;
}

export function getPolarPoint(radius: number, degrees: number): Point {
  const radians = degrees * RADIANS_PER_DEGREE;
  return { x: radius * Math.cos(radians), y: radius * Math.sin(radians) };
}

/** Returns one shape that holds a copy of `shape`, scaled by `scale`, for each of `placements`. */
export function repeatShape(
  shape: Shape,
  placements: Placement[],
  scale = 1,
): Shape {
  const points: Shape = [];
  for (const { x, y, rotation = 0 } of placements) {
    const { x: cosine, y: sine } = getPolarPoint(scale, rotation);
    for (const point of shape) {
      points.push({
        prefix: point.prefix,
        x: x + point.x * cosine - point.y * sine,
        y: y + point.x * sine + point.y * cosine,
      });
    }
  }
  return points;
}

export function createEllipse(
  radiusX: number,
  radiusY: number,
  centerX = 0,
  centerY = 0,
): Shape {
  return UNIT_CIRCLE.map(({ prefix, x, y }) => ({
    prefix,
    x: centerX + x * radiusX,
    y: centerY + y * radiusY,
  }));
}

export function createCircle(radius: number, centerX = 0, centerY = 0): Shape {
  return createEllipse(radius, radius, centerX, centerY);
}

export function createRoundedRect(
  halfWidth: number,
  halfHeight: number,
  cornerRadius: number,
): Shape {
  const circle = createCircle(cornerRadius);
  return [0, 1, 2, 3].flatMap(cornerIndex => {
    const arc = circle.slice(cornerIndex * 3, cornerIndex * 3 + 4);
    const startPrefix = cornerIndex === 0 ? 'M' : 'L';
    return arc.map(({ prefix, x, y }, index) => ({
      prefix: index === 0 ? startPrefix : prefix,
      x: x + Math.sign(arc[1].x) * (halfWidth - cornerRadius),
      y: y + Math.sign(arc[1].y) * (halfHeight - cornerRadius),
    }));
  });
}

/** Returns a circular arc around the origin. `sweepDegrees` must not exceed 180. */
export function createArc(
  radius: number,
  startDegrees: number,
  sweepDegrees: number,
): Shape {
  const start = getPolarPoint(radius, startDegrees);
  const end = getPolarPoint(radius, startDegrees + sweepDegrees);
  const tangent = (4 / 3) * Math.tan((sweepDegrees * RADIANS_PER_DEGREE) / 4);
  return [
    { prefix: 'M', ...start },
    {
      prefix: 'C',
      x: start.x - start.y * tangent,
      y: start.y + start.x * tangent,
    },
    { prefix: ' ', x: end.x + end.y * tangent, y: end.y - end.x * tangent },
    { prefix: ' ', ...end },
  ];
}

/** Returns a smooth, uneven ellipse whose radius varies by up to the fraction `roughness`. */
export function createBlob(
  radiusX: number,
  radiusY: number,
  roughness = 0.04,
  vertexCount = 18,
): Shape {
  const vertices = Array.from({ length: vertexCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / vertexCount;
    const deviation = 0.4 * Math.sin(3 * angle + 1) + 0.6 * Math.sin(7 * angle);
    const distance = 1 + roughness * deviation;
    return {
      x: distance * radiusX * Math.cos(angle),
      y: distance * radiusY * Math.sin(angle),
    };
  });
  const curves = vertices.flatMap(({ x, y }, index) => {
    const next = vertices[(index + 1) % vertexCount];
    return [
      { prefix: 'Q', x, y },
      { prefix: ' ', x: (x + next.x) / 2, y: (y + next.y) / 2 },
    ];
  });
  return closeCurves(curves);
}

/** Returns an ellipse whose edge is `lobeCount` rounded lobes of uneven width. */
export function createScallop(
  radiusX: number,
  radiusY: number,
  lobeCount: number,
): Shape {
  const getPoint = (
    prefix: string,
    distance: number,
    position: number,
  ): PathPoint => {
    const { x, y } = getPolarPoint(distance, (360 * position) / lobeCount);
    return { prefix, x: x * radiusX, y: y * radiusY };
  };
  const curves = Array.from({ length: lobeCount }, (_, index) => [
    getPoint('Q', 1 + (2 + 0.5 * getNoise(-index)) / lobeCount, index + 0.5),
    getPoint(' ', 1 - 1 / lobeCount, index + 1 + 0.2 * getNoise(index)),
  ]);
  return closeCurves(curves.flat());
}

function closeCurves(curves: Shape): Shape {
  return [{ ...curves[curves.length - 1], prefix: 'M' }, ...curves];
}

/** Returns a short segment at each `x,y` pair of `coordinates`, which a stroke paints as a dot. */
export function createDots(coordinates: string): Shape {
  return parseShape(coordinates).flatMap(({ x, y }) => [
    { prefix: 'M', x, y },
    { prefix: 'L', x: x + 0.3, y },
  ]);
}
