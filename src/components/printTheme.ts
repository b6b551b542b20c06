import type { PrintPicture, PrintTheme } from '../domain/exports/pdf/types';
import { FONT_FAMILIES, PALETTES } from '../theme/tokens';
import {
  createPicturedIdea,
  getMealTint,
  type PicturedMeal,
  renderMealSvg,
} from './illustration/mealArtwork';

function drawMeal(meal: PicturedMeal, sizePx: number): PrintPicture {
  return {
    svg: renderMealSvg(meal, sizePx),
    backgroundColor: PALETTES.light[getMealTint(meal)],
  };
}

export const PRINT_THEME: PrintTheme = {
  colors: PALETTES.light,
  fontFamilies: FONT_FAMILIES,
  drawNight: drawMeal,
  drawIdea: (idea, sizePx) => drawMeal(createPicturedIdea(idea), sizePx),
};
