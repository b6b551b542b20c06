import { packSteps } from './packSteps';

/** Sets `startsStep` for each uppercase entry of `texts`. */
function buildSentences(...texts) {
  return texts.map(text => ({ text, startsStep: text === text.toUpperCase() }));
}

it('breaks where a sentence starts a step', () => {
  expect(packSteps(buildSentences('A.', 'b.', 'C.', 'D.', 'e.'), 160)).toEqual([
    'A. b.',
    'C.',
    'D. e.',
  ]);
});

it('splits a step that would exceed maxLength', () => {
  expect(packSteps(buildSentences('A.', 'bbbb.', 'C.', 'D.'), 6)).toEqual([
    'A.',
    'bbbb.',
    'C.',
    'D.',
  ]);
});

it('merges the shortest adjacent sentences to stay within five steps', () => {
  expect(
    packSteps(buildSentences('AAA.', 'BBB.', 'C.', 'D.', 'EEE.', 'FFF.'), 20),
  ).toEqual(['AAA.', 'BBB.', 'C. D.', 'EEE.', 'FFF.']);
});

it('returns undefined for fewer than three sentences', () => {
  expect(packSteps(buildSentences('A.', 'B.'), 160)).toBeUndefined();
});
