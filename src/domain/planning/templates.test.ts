import { buildNight } from '../../../test/builders/planning';
import { buildWeek } from '../../../test/builders/weeks';
import { setTimeZone } from '../../../test/timeZone';
import { applyTemplate, createTemplateNights } from './templates';

function copyPlans(sourcePlans, targetPlans, options = {}) {
  return applyTemplate(
    createTemplateNights(buildWeek(sourcePlans, '2027-01-04')),
    buildWeek(targetPlans, '2027-01-11'),
    { replaceAll: false, today: '2027-01-11', ...options },
  );
}

const SOUP = { mealName: 'Soup' };
const DECIDED_PLANS = [
  { mealName: 'Curry' },
  { status: 'leftovers' },
  { status: 'eating_out' },
  { status: 'no_plan' },
];

it('copies a meal with its backup and both ideas', () => {
  const plan = {
    mealName: 'Soup',
    ideaId: 'soup',
    backupName: 'Hash',
    backupIdeaId: 'hash',
  };

  expect(copyPlans([plan], []).changedNights).toEqual([
    buildNight({ date: '2027-01-11', ...plan }),
  ]);
});

it.each(DECIDED_PLANS)('keeps %j when replaceAll is false', plan => {
  expect(copyPlans([SOUP], [plan])).toMatchObject({
    changedNights: [],
    keptNights: [plan],
  });
});

it.each(DECIDED_PLANS)('replaces %j when replaceAll is true', plan => {
  const { changedNights } = copyPlans([SOUP], [plan], { replaceAll: true });

  expect(changedNights).toMatchObject([{ status: 'meal', mealName: 'Soup' }]);
});

it('removes the meal and backup that a status replaces', () => {
  const { changedNights } = copyPlans(
    [{ status: 'eating_out' }],
    [{ mealName: 'Soup', ideaId: 'soup', backupName: 'Toast' }],
    { replaceAll: true },
  );

  expect(changedNights).toEqual([
    buildNight({ date: '2027-01-11', status: 'eating_out' }),
  ]);
});

describe('a night for which the source has no plan', () => {
  it('is kept when replaceAll is false', () => {
    expect(copyPlans([], [SOUP])).toMatchObject({
      clearedNights: [],
      keptNights: [SOUP],
    });
  });

  it('keeps only its notes when replaceAll is true', () => {
    const { clearedNights } = copyPlans([], [{ ...SOUP, notes: 'Home late' }], {
      replaceAll: true,
    });

    expect(clearedNights).toEqual([
      buildNight({ date: '2027-01-11', notes: 'Home late' }),
    ]);
  });

  it('is ignored before today', () => {
    expect(
      copyPlans([], [SOUP], { replaceAll: true, today: '2027-01-12' }),
    ).toMatchObject({ clearedNights: [], pastCount: 0 });
  });
});

it('leaves notes on their own date', () => {
  const { changedNights } = copyPlans(
    [{ ...SOUP, notes: 'Use the old leeks' }],
    [{ notes: 'Home late' }],
  );

  expect(changedNights[0].notes).toBe('Home late');
});

it('skips dates before today even when replaceAll is true', () => {
  const result = copyPlans([SOUP, SOUP], [], {
    replaceAll: true,
    today: '2027-01-12',
  });

  expect(result).toMatchObject({
    changedNights: [{ date: '2027-01-12' }],
    pastCount: 1,
  });
});

it('ignores a night that already has the same plan', () => {
  expect(copyPlans([SOUP], [SOUP])).toEqual({
    changedNights: [],
    clearedNights: [],
    keptNights: [],
    pastCount: 0,
  });
});

it('keeps each weekday in a week with a clock change', () => {
  setTimeZone('America/New_York');
  const plans = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'].map(
    mealName => ({ mealName }),
  );

  const { changedNights } = applyTemplate(
    createTemplateNights(buildWeek(plans, '2023-10-29')),
    buildWeek([], '2023-11-05'),
    { replaceAll: false, today: '2023-11-01' },
  );

  expect(changedNights.map(night => `${night.mealName} ${night.date}`)).toEqual(
    [
      'Sun 2023-11-05',
      'Mon 2023-11-06',
      'Tue 2023-11-07',
      'Wed 2023-11-08',
      'Thu 2023-11-09',
      'Fri 2023-11-10',
      'Sat 2023-11-11',
    ],
  );
});
