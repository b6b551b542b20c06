import { buildIdea } from '../../../test/builders/ideas';
import { buildItem } from '../../../test/builders/items';
import { buildFavourite, buildNight } from '../../../test/builders/planning';
import { buildWeek } from '../../../test/builders/weeks';
import { getNightTitle } from './nights';
import { fillEmptyNights } from './smartFill';

const MONDAY = '2027-01-11';
const FOUR_PIECE_IDEA = buildIdea({
  items: [buildItem('chicken', 3), buildItem('rice', 1)],
});

function buildFavourites(...names) {
  return names.map(name => ({ ...buildFavourite(name), idea: null }));
}

/** `plans` starts on MONDAY. */
function fillWeek({ plans = [], precedingPlan = {}, ...input }) {
  return fillEmptyNights({
    weekNights: buildWeek(plans, MONDAY),
    precedingNight: buildNight({
      date: '2027-01-10',
      idea: null,
      ...precedingPlan,
    }),
    favourites: buildFavourites('A', 'B', 'C'),
    mealUsages: [],
    today: MONDAY,
    ...input,
  });
}

function listTitles({ changedNights }) {
  return changedNights.map(getNightTitle);
}

it('uses each favourite once', () => {
  const result = fillWeek({ plans: [{ mealName: 'A' }] });

  expect(listTitles(result)).toEqual(['B', 'C']);
});

it('counts the nights that remain empty in unfilledCount', () => {
  const result = fillWeek({ plans: [{ mealName: 'A' }] });

  expect(result.unfilledCount).toBe(4);
});

it('counts a meal in the week as used whatever its case and accents', () => {
  const result = fillWeek({
    plans: [{ mealName: 'creme fraiche PASTA' }],
    favourites: buildFavourites('Crème fraîche pasta'),
  });

  expect(result.changedNights).toEqual([]);
});

it('starts with a favourite never planned, then the least recently planned', () => {
  const mealUsages = [
    { mealName: 'a', lastPlannedDate: '2026-01-01' },
    { mealName: 'B', lastPlannedDate: '2026-06-01' },
    { mealName: 'A', lastPlannedDate: '2027-01-01' },
  ];

  expect(listTitles(fillWeek({ mealUsages }))).toEqual(['C', 'B', 'A']);
});

it('skips dates before today', () => {
  const { changedNights } = fillWeek({ today: '2027-01-16' });

  expect(changedNights.map(night => night.date)).toEqual([
    '2027-01-16',
    '2027-01-17',
  ]);
});

it.each(['leftovers', 'eating_out', 'no_plan'])(
  'keeps a night marked %s',
  status => {
    expect(fillWeek({ plans: [{ status }] }).changedNights[0].date).toBe(
      '2027-01-12',
    );
  },
);

it('keeps the notes of a night that it fills', () => {
  expect(
    fillWeek({ plans: [{ notes: 'Home late' }] }).changedNights[0].notes,
  ).toBe('Home late');
});

describe('leftovers', () => {
  const roast = { mealName: 'Roast', idea: FOUR_PIECE_IDEA };

  it('follow a planned meal of four main pieces, for one night', () => {
    expect(listTitles(fillWeek({ plans: [roast] }))).toEqual([
      'Leftovers',
      'A',
      'B',
      'C',
    ]);
  });

  it('follow the night before the week', () => {
    expect(fillWeek({ precedingPlan: roast }).changedNights[0]).toMatchObject({
      date: MONDAY,
      status: 'leftovers',
    });
  });

  it('follow a favourite that smart fill has just planned', () => {
    const favourites = [{ ...buildFavourite('Roast'), idea: FOUR_PIECE_IDEA }];

    expect(listTitles(fillWeek({ favourites }))).toEqual([
      'Roast',
      'Leftovers',
    ]);
  });

  it('do not skip over another plan', () => {
    expect(
      listTitles(fillWeek({ plans: [roast, { status: 'eating_out' }] })),
    ).toEqual(['A', 'B', 'C']);
  });

  it('do not count sauces as pieces', () => {
    const idea = buildIdea({
      items: [buildItem('chicken', 3), buildItem('soy sauce', 2)],
    });

    expect(listTitles(fillWeek({ plans: [{ ...roast, idea }] }))).toEqual([
      'A',
      'B',
      'C',
    ]);
  });
});
