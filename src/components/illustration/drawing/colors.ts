const CHANNEL_OFFSETS = [1, 3, 5];

function parseChannels(color: string): number[] {
  return CHANNEL_OFFSETS.map(offset =>
    parseInt(color.slice(offset, offset + 2), 16),
  );
}

/** Interpolates two `#RRGGBB` colours. A `ratio` of 0 gives `color`, and 1 gives `targetColor`. */
export function mixColors(
  color: string,
  targetColor: string,
  ratio: number,
): string {
  const targetChannels = parseChannels(targetColor);
  const hexChannels = parseChannels(color).map((channel, index) =>
    Math.round(channel + (targetChannels[index] - channel) * ratio)
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${hexChannels.join('')}`;
}

/** Darkens towards brown, because black makes food look grey. */
export function darkenColor(color: string, ratio: number): string {
  return mixColors(color, '#6B2A00', ratio);
}

export function lightenColor(color: string, ratio: number): string {
  return mixColors(color, '#FFFBEA', ratio);
}

/** Returns the perceived brightness of a `#RRGGBB` colour, from 0 to 1. */
export function getBrightness(color: string): number {
  const [red, green, blue] = parseChannels(color);
  return (0.299 * red + 0.587 * green + 0.114 * blue) / 255;
}
