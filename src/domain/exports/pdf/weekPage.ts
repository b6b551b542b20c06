import { escape } from 'html-escaper';
import { formatKcal } from '../../ideas/labels';
import { formatLocalDate } from '../../planning/localDate';
import { getNightTitle } from '../../planning/nights';
import type { Night, NightWithIdeas } from '../../planning/types';
import { formatWeekSpan } from '../../planning/weeks';
import { listDetailLines } from '../nightDetails';
import type { PrintTheme } from './types';

const PICTURE_SIZE_PX = 84;
const MAX_FONT_SIZE_PX = 13.5;
/** The area of one character of a title, relative to one character of a note. */
const TITLE_AREA_RATIO = 2.3;
/** The total text width, in the unit of `estimateTextWidth`, that fits one page at MAX_FONT_SIZE_PX. */
const PAGE_CAPACITY = 1900;

/** Returns the width of `text` in narrow letters. Any other character counts as two. */
function estimateTextWidth(text: string): number {
  return text.length + text.replace(/[a-ln-vx-z ,.]/g, '').length;
}

/** Returns the font size at which `nights` fit one page. The area of text grows with its square. */
function calculateFontSizePx(nights: Night[]): number {
  const totalWidth = nights.reduce(
    (sum, night) =>
      sum +
      estimateTextWidth(getNightTitle(night)) * TITLE_AREA_RATIO +
      estimateTextWidth(listDetailLines(night).join(' ')),
    0,
  );
  return MAX_FONT_SIZE_PX * Math.min(1, Math.sqrt(PAGE_CAPACITY / totalWidth));
}

function renderNightText(night: NightWithIdeas): string {
  const { status, idea, backupName, notes } = night;
  const heading =
    status === 'empty'
      ? '<div class="blank-line"></div>'
      : `<h2 dir="auto">${escape(getNightTitle(night))}</h2>`;
  const facts = [
    idea && `${idea.minutes} min · ${formatKcal(idea.kcalApprox)}`,
    backupName && `<b>Backup:</b> <bdi>${escape(backupName)}</bdi>`,
  ].filter(Boolean);
  return `${heading}
    <p>${facts.join(' · ')}</p>
    <p class="secondary" dir="auto">${escape(notes ?? '')}</p>`;
}

function renderNight(
  night: NightWithIdeas,
  fontSizePx: number,
  theme: PrintTheme,
): string {
  const { svg, backgroundColor } = theme.drawNight(night, PICTURE_SIZE_PX);
  return `<div class="night">
    <time>
      <div class="overline">${formatLocalDate(night.date, 'EEE')}</div>
      <div class="day-number">${formatLocalDate(night.date, 'd')}</div>
    </time>
    <figure style="background: ${backgroundColor}">${svg}</figure>
    <div class="fill" style="font-size: ${fontSizePx.toFixed(1)}px">${renderNightText(night)}</div>
  </div>`;
}

/** Renders the seven `nights` of a week as one page. An empty night has a line to write on. */
export function renderWeekPage(
  nights: NightWithIdeas[],
  theme: PrintTheme,
): string {
  const fontSizePx = calculateFontSizePx(nights);
  const years = new Set(nights.map(({ date }) => formatLocalDate(date, 'y')));
  return `<section class="week">
    <header>
      <div class="fill">
        <p class="overline">Second Supper</p>
        <h1>What’s for dinner</h1>
      </div>
      <p class="week-span">
        <b>${formatWeekSpan(nights[0].date)}</b><br>
        <span class="secondary">${[...years].join(' – ')}</span>
      </p>
    </header>
    ${nights.map(night => renderNight(night, fontSizePx, theme)).join('')}
  </section>`;
}
