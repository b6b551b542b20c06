import { escape } from 'html-escaper';
import { formatLocalDate } from '../../planning/localDate';
import { formatIdeaSummary } from '../../planning/nightDetail';
import { getNightTitle } from '../../planning/nights';
import type { NightInContext } from '../../planning/types';
import { formatWeekSpan } from '../../planning/weeks';
import { listDetailLines } from '../nightDetails';
import type { PrintTheme } from './types';

const PICTURE_SIZE_PX = 84;
const MAX_FONT_SIZE_PX = 13.5;
/** The area of one character of a title, relative to one character of a note. */
const TITLE_AREA_RATIO = 2.3;
/** The text width, in the unit of `estimateTextWidth`, that fits one row at MAX_FONT_SIZE_PX. */
const ROW_CAPACITY = 225;

/** Returns the width of `text` in narrow letters. Any other character counts as two. */
function estimateTextWidth(text: string): number {
  return text.length + text.replace(/[a-ln-vx-z ,.]/g, '').length;
}

/** Returns the font size at which `night` fits its row. The area of text grows with its square. */
function calculateFontSizePx(night: NightInContext): number {
  const textWidth =
    estimateTextWidth(getNightTitle(night)) * TITLE_AREA_RATIO +
    estimateTextWidth(listDetailLines(night).join(' '));
  return MAX_FONT_SIZE_PX * Math.min(1, Math.sqrt(ROW_CAPACITY / textWidth));
}

function renderNightText(night: NightInContext): string {
  const { status, idea, backupName, leftoversSource, notes } = night;
  const heading =
    status === 'empty'
      ? '<div class="blank-line"></div>'
      : `<h2 dir="auto">${escape(getNightTitle(night))}</h2>`;
  const facts = [
    idea && formatIdeaSummary(idea),
    leftoversSource && escape(leftoversSource),
    backupName && `<b>Backup:</b> <bdi>${escape(backupName)}</bdi>`,
  ].filter(Boolean);
  return `${heading}
    <p>${facts.join(' · ')}</p>
    <p class="secondary" dir="auto">${escape(notes ?? '')}</p>`;
}

function renderNight(night: NightInContext, theme: PrintTheme): string {
  const { svg, backgroundColor } = theme.drawNight(night, PICTURE_SIZE_PX);
  return `<div class="night">
    <time>
      <div class="overline">${formatLocalDate(night.date, 'EEE')}</div>
      <div class="day-number">${formatLocalDate(night.date, 'd')}</div>
    </time>
    <figure style="background: ${backgroundColor}">${svg}</figure>
    <div class="fill" style="font-size: ${calculateFontSizePx(night).toFixed(1)}px">${renderNightText(night)}</div>
  </div>`;
}

/** Renders the seven `nights` of a week as one page. An empty night has a line to write on. */
export function renderWeekPage(
  nights: NightInContext[],
  theme: PrintTheme,
): string {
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
    ${nights.map(night => renderNight(night, theme)).join('')}
  </section>`;
}
