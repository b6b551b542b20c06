import type { CookingMethod } from '../foods/types';
import {
  findBuiltInStyle,
  type Basic,
  type BuiltInStyle,
  type Idea,
} from './types';

export const STYLE_LABELS: Record<BuiltInStyle, string> = {
  chinese: 'Chinese',
  italian: 'Italian',
  indian: 'Indian',
  mexican: 'Mexican',
  british: 'British',
  mediterranean: 'Mediterranean',
};

export const METHOD_LABELS: Record<CookingMethod, string> = {
  stir_fry: 'Stir-fry',
  bake: 'Bake',
  simmer: 'Simmer',
  pan_fry: 'Pan-fry',
  assemble: 'Assemble',
};

const BASIC_NAMES = { oil: 'Oil', salt: 'Salt', water: 'Water' };

const QUARTER_GLYPHS = ['', '¼', '½', '¾'];

function formatThousands(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats a multiple of 0.25 as a mixed number: `1¾`. */
function formatQuarters(value: number): string {
  const wholePart = Math.floor(value);
  const fractionGlyph = QUARTER_GLYPHS[Math.round((value - wholePart) * 4)];
  return `${wholePart || ''}${fractionGlyph}`;
}

/** Formats `Idea.style`, which is a `BuiltInStyle` or the name of a custom style. */
export function formatIdeaStyle(style: string): string {
  const builtInStyle = findBuiltInStyle(style);
  return builtInStyle ? `${STYLE_LABELS[builtInStyle]}-inspired` : style;
}

export function formatKcal(kcal: number): string {
  return `≈ ${formatThousands(kcal)} kcal`;
}

export function formatBasicAmount({ amount, unit }: Basic): string {
  const formatAmount = unit === 'tsp' ? formatQuarters : formatThousands;
  return `${formatAmount(amount)} ${unit}`;
}

export function formatBasicName(
  basic: Basic,
  idea: Pick<Idea, 'seasoningLabel'>,
): string {
  return basic.name === 'seasoning'
    ? idea.seasoningLabel
    : BASIC_NAMES[basic.name];
}
