import type { CookingMethod } from '../../domain/foods/types';
import type { Idea } from '../../domain/ideas/types';
import type { Meal, NightStatus } from '../../domain/planning/types';
import type { ColorToken } from '../../theme/tokens';
import { type PicturedDish, EMPTY_PLATE, renderDishSvg } from './drawDish';
import { renderPathsSvg } from './drawing/layers';
import { drawTableSetting } from './drawTableSetting';
import { type EmojiName, renderEmojiSvg } from './emoji';
import { findMealIcon } from './findMealIcon';

export interface PicturedMeal {
  status: NightStatus;
  mealName: string | null;
  idea: Idea | null;
}

/** The parts of a meal's picture. An icon is centred on the table setting, if there is one. */
interface MealArtwork {
  dish?: PicturedDish;
  hasTableSetting?: boolean;
  icon?: { name: EmojiName; size: number };
}

/** From this size in points, an icon alone looks bare and is drawn on a table setting. */
const MIN_TABLE_SETTING_SIZE = 120;

const STATUS_ARTWORK: Record<
  NightStatus,
  { icon?: EmojiName; tint: ColorToken }
> = {
  meal: { tint: 'surfaceMuted' },
  leftovers: { icon: 'takeout-box', tint: 'successSurface' },
  eating_out: { icon: 'clinking-glasses', tint: 'infoSurface' },
  no_plan: { icon: 'crescent-moon', tint: 'infoSurface' },
  empty: { tint: 'accentSurface' },
};

const METHOD_TINTS: Record<CookingMethod, ColorToken> = {
  stir_fry: 'accentSurface',
  simmer: 'infoSurface',
  pan_fry: 'warningSurface',
  bake: 'successSurface',
  assemble: 'successSurface',
};

export function createPicturedMeal({ name, idea }: Meal): PicturedMeal {
  return { status: 'meal', mealName: name, idea };
}

export function createPicturedIdea(idea: Idea): PicturedMeal {
  return createPicturedMeal({ name: idea.title, idea });
}

/** Returns the background colour for the picture of a meal. */
export function getMealTint({ status, idea }: PicturedMeal): ColorToken {
  return status === 'meal' && idea
    ? METHOD_TINTS[idea.method]
    : STATUS_ARTWORK[status].tint;
}

export function getMealArtwork(
  { status, mealName, idea }: PicturedMeal,
  size: number,
): MealArtwork {
  if (status === 'meal' && idea) {
    return { dish: idea };
  }
  const name =
    status === 'meal' && mealName
      ? findMealIcon(mealName)
      : STATUS_ARTWORK[status].icon;
  if (size >= MIN_TABLE_SETTING_SIZE && status !== 'empty') {
    return {
      hasTableSetting: true,
      icon: name && { name, size: Math.round(size * 0.44) },
    };
  }
  return name
    ? { icon: { name, size: Math.round(size * 0.72) } }
    : { dish: EMPTY_PLATE };
}

/** Returns the picture of `meal` as an SVG document in the light colour scheme. */
export function renderMealSvg(meal: PicturedMeal, size: number): string {
  const { dish, hasTableSetting, icon } = getMealArtwork(meal, size);
  const elements = dish ? [renderDishSvg(dish, size)] : [];
  if (hasTableSetting) {
    elements.push(renderPathsSvg(drawTableSetting(), size));
  }
  if (icon) {
    const offset = (size - icon.size) / 2;
    elements.push(
      `<g transform="translate(${offset} ${offset})">${renderEmojiSvg(icon.name, icon.size)}</g>`,
    );
  }
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${size} ${size}">${elements.join('')}</svg>`;
}
