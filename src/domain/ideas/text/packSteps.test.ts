import { packSteps } from './packSteps';

/** A sentence in capitals starts a step. */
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

it('breaks elsewhere to respect maxLength', () => {
  expect(packSteps(buildSentences('A.', 'bbbb.', 'C.', 'D.'), 6)).toEqual([
    'A.',
    'bbbb.',
    'C.',
    'D.',
  ]);
});

it('merges the shortest neighbours to stay within five steps', () => {
  expect(
    packSteps(buildSentences('AAA.', 'BBB.', 'C.', 'D.', 'EEE.', 'FFF.'), 20),
  ).toEqual(['AAA.', 'BBB.', 'C. D.', 'EEE.', 'FFF.']);
});

it('returns undefined for fewer than three sentences', () => {
  expect(packSteps(buildSentences('A.', 'B.'), 160)).toBeUndefined();
});
