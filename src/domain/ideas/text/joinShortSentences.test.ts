import { joinShortSentences } from './joinShortSentences';

function joinTexts(...texts) {
  return joinShortSentences(
    texts.map(text => ({ text, startsStep: false })),
  ).map(({ text }) => text);
}

it('joins two short sentences', () => {
  expect(
    joinTexts('Scatter with the feta.', 'Serve with the lettuce.'),
  ).toEqual(['Scatter with the feta, then serve with the lettuce.']);
});

it('keeps a sentence with a duration separate', () => {
  expect(
    joinTexts('Simmer for 5 minutes.', 'Serve with the rice.'),
  ).toHaveLength(2);
});

it('keeps a sentence that starts a step separate', () => {
  expect(
    joinShortSentences([
      { text: 'Slice the ham.', startsStep: false },
      { text: 'Toast the bread.', startsStep: true },
    ]),
  ).toHaveLength(2);
});
