const CHANNEL_OFFSETS = [1, 3, 5];

/** Blue falls fastest, so that darkened food looks browned instead of grey. */
const DARKENING_EXPONENTS = [0.65, 0.95, 1.5];

function parseChannels(color: string): number[] {
  return CHANNEL_OFFSETS.map(offset =>
    parseInt(color.slice(offset, offset + 2), 16),
  );
}

function formatChannels(channels: number[]): string {
  const hexChannels = channels.map(channel =>
    Math.round(channel).toString(16).padStart(2, '0'),
  );
  return `#${hexChannels.join('')}`;
}

/** Interpolates two `#RRGGBB` colours. A `ratio` of 0 gives `color`, and 1 gives `targetColor`. */
export function mixColors(
  color: string,
  targetColor: string,
  ratio: number,
): string {
  const targetChannels = parseChannels(targetColor);
  return formatChannels(
    parseChannels(color).map(
      (channel, index) => channel + (targetChannels[index] - channel) * ratio,
    ),
  );
}

export function darkenColor(color: string, ratio: number): string {
  return formatChannels(
    parseChannels(color).map(
      (channel, index) => channel * (1 - ratio) ** DARKENING_EXPONENTS[index],
    ),
  );
}

export function lightenColor(color: string, ratio: number): string {
  return mixColors(color, '#FFFBEA', ratio);
}

/** Returns the perceived brightness of a `#RRGGBB` colour, from 0 to 1. */
export function getBrightness(color: string): number {
  const [red, green, blue] = parseChannels(color);
  return (0.299 * red + 0.587 * green + 0.114 * blue) / 255;
}
