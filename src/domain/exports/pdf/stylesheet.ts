import type { PrintTheme } from './types';

/**
 * The page has no margins of its own. Its width is 794 px in Chromium and about 744 px in WebKit,
 * so the height of the week follows from its aspect ratio.
 */
export function renderStylesheet({ colors, fontFamilies }: PrintTheme): string {
  const fontFaces = Object.values(fontFamilies).map(
    family => `@font-face { font-family: ${family}; src: url(${family}.ttf); }`,
  );
  return `${fontFaces.join('\n')}
@page { size: A4; margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; font-weight: normal; }
html { -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { color: ${colors.textPrimary}; font: 13px/1.4 ${fontFamilies.sans}, sans-serif;
  font-variant-ligatures: none; overflow-wrap: anywhere; text-rendering: geometricPrecision; }
h1, h2, .day-number { font-family: ${fontFamilies.serif}, Georgia, serif; line-height: 1.15; }
b, .overline { font-family: ${fontFamilies.sansBold}, sans-serif; }
li { display: flex; gap: 10px; }
figure { display: flex; flex: none; padding: 4px; border-radius: 18px; }
.overline { color: ${colors.accent}; font-size: 11px; letter-spacing: 0.06em; text-transform: uppercase; }
.secondary { color: ${colors.textSecondary}; }
.fill { flex: 1; min-width: 0; text-align: left; }

.week { display: flex; flex-direction: column; aspect-ratio: 1 / 1.405; padding: 36px 40px 26px; }
.week header { display: flex; align-items: flex-end; margin-bottom: 8px; padding: 22px 28px;
  border-radius: 28px; background: ${colors.accentSurface}; }
.week h1 { font-size: 40px; }
.week-span { font-size: 17px; text-align: right; }
.night { display: flex; flex: 1 1 0; align-items: center; gap: 18px; padding: 6px 0 6px 8px; }
.night + .night { border-top: 1px solid ${colors.border}; }
.night time { flex: none; width: 52px; text-align: center; }
.night h2 { margin-bottom: 0.1em; font-size: 1.65em; }
.day-number { font-size: 30px; }
.blank-line { height: 40px; border-bottom: 2px dotted ${colors.border}; }

.recipe { break-inside: avoid; padding: 32px 40px 12px; }
.week + .recipe { break-before: page; }
.recipe header { display: flex; align-items: center; gap: 22px; }
.recipe h2 { margin: 4px 0 6px; font-size: 26px; }
.recipe h3 { margin-bottom: 8px; }
.columns { display: flex; align-items: flex-start; gap: 24px; margin: 16px 0 10px; }
.ingredients { width: 33%; padding: 16px 18px 12px; border-radius: 18px; background: ${colors.background}; font-size: 13px; }
.ingredients li { padding: 3px 0; border-top: 1px solid ${colors.border}; }
.ingredients b { max-width: 50%; text-align: right; }
.steps { padding-top: 16px; }
.steps li { margin-bottom: 7px; line-height: 20px; }
.step-number { flex: none; width: 21px; height: 21px; border-radius: 50%; background: ${colors.accentSurface};
  color: ${colors.accent}; font-size: 11px; text-align: center; }
.recipe footer { font-size: 10px; }`;
}
