import { buildIdea } from '../../../../test/builders/ideas';
import { buildWeek } from '../../../../test/builders/weeks';
import { setTimeZone } from '../../../../test/timeZone';
import { PRINT_THEME } from '../../../components/printTheme';
import { renderWeekDocument } from './weekDocument';

function renderText(plans, weekStartDate?) {
  return renderWeekDocument(
    buildWeek(plans, weekStartDate),
    PRINT_THEME,
  ).replace(/(<[^>]+>|\s)+/g, ' ');
}

it('escapes every text that a user or a backup can supply', () => {
  const markup = '<script>';
  const idea = buildIdea({
    title: markup,
    style: markup,
    seasoningLabel: markup,
    steps: [markup],
    items: [{ ...buildIdea().items[0], label: markup, piecesLabel: markup }],
  });
  const nights = buildWeek([
    { mealName: markup, backupName: markup, notes: markup, idea },
    { status: 'leftovers', leftoversSource: markup },
  ]);

  const html = renderWeekDocument(nights, PRINT_THEME);

  expect(html).not.toContain(markup);
  expect(html.match(/&lt;script&gt;/g)).toHaveLength(10);
});

it('keeps the date of a night west of UTC', () => {
  setTimeZone('America/New_York');

  expect(renderText([{ mealName: 'Soup' }], '2025-10-25')).toContain(
    'Sat 25 Soup',
  );
});

it('names both years of a week that spans New Year', () => {
  expect(renderText([], '2026-12-28')).toContain('28 Dec – 3 Jan 2026 – 2027');
});

describe('recipes', () => {
  const idea = buildIdea();
  const plan = { mealName: idea.title, idea };

  it.each([
    'Chicken 2 breasts',
    'Rice, cooked 1 portion',
    'Italian herb seasoning 2¼ tsp',
    '≈ 880 kcal for the whole dish',
    'Feeds 2',
    '4 Fold in the 2 handfuls of spinach',
    'freshness, allergens',
  ])('include "%s"', expectedText => {
    expect(renderText([plan])).toContain(expectedText);
  });

  it('include an idea that is only a backup', () => {
    const text = renderText([
      { mealName: 'Soup', backupName: idea.title, backupIdea: idea },
    ]);

    expect(text).toContain(`Monday’s backup ${idea.title}`);
  });

  it('include an idea once if two nights use it', () => {
    const text = renderText([plan, plan]);

    expect(text.match(/Steps/g)).toHaveLength(1);
    expect(text).toContain('Monday · Tuesday');
  });
});
