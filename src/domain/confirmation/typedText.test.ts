import { getUnmatchedMessage, parseTypedText } from './typedText';

it('has no active entry for an ambiguous count', () => {
  expect(parseTypedText('eggs 2 carrots').activeEntry).toBeUndefined();
});

it('names an ambiguous count and both of its foods', () => {
  const [entry] = parseTypedText('eggs 2 carrots').entries;

  expect(getUnmatchedMessage(entry)).toBe(
    'Does “2” go with eggs or carrots? Add a comma before or after it.',
  );
});
