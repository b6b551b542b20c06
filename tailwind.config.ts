import type { Config } from 'tailwindcss';
import {
  FONT_FAMILIES,
  GUTTER,
  PALETTES,
  RADII,
  TEXT_SIZES,
} from './src/theme/tokens';

const colors = Object.fromEntries(
  Object.keys(PALETTES.light).map(token => [token, `var(--color-${token})`]),
);

const fontSize = Object.fromEntries(
  Object.entries(TEXT_SIZES).map(
    ([variant, [size, lineHeight]]): [string, [string, string]] => [
      variant,
      [`${size}px`, `${lineHeight}px`],
    ],
  ),
);

const borderRadius = Object.fromEntries(
  Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]),
);

export default {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // Each of these declares `--tw-*` variables on every element. Shadows and transforms use `style`.
  corePlugins: {
    backdropFilter: false,
    borderSpacing: false,
    boxShadow: false,
    contain: false,
    filter: false,
    fontVariantNumeric: false,
    gradientColorStops: false,
    ringWidth: false,
    scrollSnapType: false,
    touchAction: false,
    transform: false,
  },
  theme: {
    extend: {
      colors,
      fontSize,
      borderRadius,
      fontFamily: FONT_FAMILIES,
      spacing: { gutter: `${GUTTER}px` },
    },
  },
} satisfies Config;
