import { parseFoodEntries } from './parseFoodEntries';

function parseItems(text) {
  return parseFoodEntries(text).map(({ food, name, pieces, state }) => [
    food?.foodKey ?? name,
    pieces,
    state,
  ]);
}

it.each([
  'eggs 2, chicken',
  'EGGS 2, CHICKEN',
  'eggs: 2, chicken',
  'eggs 2x, chicken',
  'eggs x2, chicken',
  'eggs 2, chiken',
  'eggs 2, cooked chicken',
  'eggs 2, chicken 1, rice 3',
  'large eggs 2, chicken 3, rice',
  'eggs 2, carrots 3, rice',
  'chicken 2, rice, carrots 3',
  'chicken 500g, 2 eggs',
  'tomatoes 2 tins, rice',
  'tomatoes 2 tins, 3 carrots',
  '2 eggs, chicken',
  '2 eggs, carrots, 3 chicken',
  'chicken, 2 eggs, 3 carrots',
  'eggs, 2 carrots, rice, 3 onions',
  'peas, 2 eggs',
  'rice, 2 eggs boiled',
  'rice, 2 tins tomatoes',
  'rice, 2 packs of 6 sausages',
  'eggs, 500g of mince',
  'eggs, 3 rashers bacon',
  'eggs, 2 fillets of salmon',
  'carrots, 2 large eggs',
  'carrots, half a cabbage',
  'chicken, 1 onion',
])('parses "%s" identically without its commas', text => {
  expect(parseItems(text.replaceAll(',', ''))).toEqual(parseItems(text));
});

it.each([
  ['eggs 2 carrots', '2', ['eggs', 'carrots']],
  ['rice 2 chicken', '2', ['rice', 'chicken']],
  ['chicken 2 eggs 3 rice', '2', ['chicken', 'eggs']],
  ['chicken 500g rice', '500g', ['chicken', 'rice']],
])('marks the count in "%s" as ambiguous', (sourceText, text, foodNames) => {
  expect(parseFoodEntries(sourceText)).toMatchObject([
    { sourceText, food: undefined, ambiguousCount: { text, foodNames } },
  ]);
});

it('leaves the list unsplit from an ambiguous count on', () => {
  const entries = parseFoodEntries('ham eggs 2 carrots 3 onions, peas');

  expect(entries.map(entry => entry.sourceText)).toEqual([
    'ham',
    'eggs 2 carrots 3 onions',
    'peas',
  ]);
});
