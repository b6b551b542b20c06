import type { NightInContext } from '../../planning/types';
import { formatWeekSpan } from '../../planning/weeks';
import { renderRecipes } from './recipes';
import { renderStylesheet } from './stylesheet';
import type { PrintTheme } from './types';
import { renderWeekPage } from './weekPage';

/** Returns the HTML that is printed to the PDF: the seven `nights` on one A4 page, then their recipes. */
export function renderWeekDocument(
  nights: NightInContext[],
  theme: PrintTheme,
): string {
  return `<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <title>Dinners for ${formatWeekSpan(nights[0].date)}</title>
    <style>${renderStylesheet(theme)}</style>
  </head>
  <body>${renderWeekPage(nights, theme)}${renderRecipes(nights, theme)}</body>
</html>`;
}
