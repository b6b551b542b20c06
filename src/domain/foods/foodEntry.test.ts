import { getFood } from './catalog';
import { resolveFoodEntry } from './foodEntry';
import { parseFoodEntries } from './parseFoodEntries';

describe('resolveFoodEntry', () => {
  it.each([
    'chicken must be cooked',
    'ready to roast chicken',
    'chicken i haven’t cooked',
    'chicken (never cooked)',
    'nearly cooked chicken',
    'part roasted chicken',
    'roast in the bag chicken',
    'cooked rice chi',
    'chicken, mashed',
  ])('does not mark chicken chosen for "%s" as cooked', text => {
    const [entry] = parseFoodEntries(text);

    expect(resolveFoodEntry(entry, getFood('chicken')).state).not.toBe(
      'cooked',
    );
  });

  it('applies the typed weight and state to the chosen food', () => {
    const [entry] = parseFoodEntries('360g leftover spagetti');

    expect(resolveFoodEntry(entry, getFood('spaghetti'))).toMatchObject({
      pieces: 2,
      state: 'cooked',
    });
  });
});
