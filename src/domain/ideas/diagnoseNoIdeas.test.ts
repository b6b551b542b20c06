import { buildItem } from '../../../test/builders/items';
import { diagnoseNoIdeas } from './diagnoseNoIdeas';

const DEFAULT_FILTERS = { style: 'italian', maxMinutes: 60, vegetarian: false };

it.each([
  [{ maxMinutes: 15 }, { maxMinutes: 30 }],
  [{ vegetarian: true }, { vegetarian: false }],
  [
    { maxMinutes: 15, vegetarian: true },
    { maxMinutes: 30, vegetarian: false },
  ],
])('relaxes %j to %j for raw chicken and rice', (filters, expectedFilters) => {
  const items = [buildItem('chicken', 2), buildItem('rice')];

  expect(diagnoseNoIdeas(items, { ...DEFAULT_FILTERS, ...filters })).toEqual({
    kind: 'filters',
    filters: { ...DEFAULT_FILTERS, ...expectedFilters },
  });
});

it('replaces a non-vegetarian style instead of disabling the vegetarian filter', () => {
  const style = {
    id: 'style-1',
    name: 'Thai',
    seasonings: ['fish sauce'],
    method: 'stir_fry',
  };

  const diagnosis = diagnoseNoIdeas([buildItem('egg', 3)], {
    style,
    maxMinutes: 15,
    vegetarian: true,
  });

  expect(diagnosis.filters).toEqual({
    style: 'chinese',
    maxMinutes: 15,
    vegetarian: true,
  });
});

it.each([
  ['needs_soaking', [buildItem('chickpeas', 1, 'raw')], ['chickpeas']],
  [
    'exceeds_time_limit',
    [buildItem('brisket'), buildItem('potato', 3)],
    ['brisket'],
  ],
  ['too_much_food', [buildItem('chickpeas', 20)], ['chickpeas']],
  ['not_a_dinner', [buildItem('banana', 2), buildItem('honey')], ['bananas']],
])(
  'reports %s when no filter helps',
  (expectedCause, items, expectedLabels) => {
    expect(diagnoseNoIdeas(items, DEFAULT_FILTERS)).toEqual({
      kind: 'items',
      cause: expectedCause,
      labels: expectedLabels,
    });
  },
);
