import { splitByPhrases } from './splitByPhrases';

function listMatches(text, phrases) {
  return splitByPhrases(text, phrases)
    .filter(segment => segment.isMatch)
    .map(segment => segment.text);
}

it('keeps every character of the text', () => {
  const text = 'Heat 30 ml oil, then add the 2 eggs.';

  const segments = splitByPhrases(text, ['2 eggs', '30 ml oil']);

  expect(segments.map(segment => segment.text).join('')).toBe(text);
});

it('prefers the longer of two overlapping phrases', () => {
  expect(listMatches('Add the egg noodles.', ['egg', 'egg noodles'])).toEqual([
    'egg noodles',
  ]);
});

it('does not match part of a word', () => {
  expect(listMatches('Drain the chickpeas.', ['peas'])).toEqual([]);
});
