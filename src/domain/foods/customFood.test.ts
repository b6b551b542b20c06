import { getFood } from './catalog';
import {
  createCustomItem,
  isVegetarianAmbiguous,
  MAX_CUSTOM_NAME_LENGTH,
} from './customFood';
import { getItemFood } from './items';
import { FOOD_CATEGORY_KEYS } from './types';

function buildFood(category, vegetarian?) {
  return getItemFood(
    createCustomItem({ name: 'Custom food', category, vegetarian }),
  );
}

it('creates the same item whatever the case and spacing of the name', () => {
  expect(
    createCustomItem({ name: '  WILD   boar ', category: 'meat' }),
  ).toEqual(createCustomItem({ name: 'wild boar', category: 'meat' }));
});

it('does not substitute a catalog food of the same name', () => {
  const item = createCustomItem({ name: 'chicken', category: 'plant_protein' });

  expect(getItemFood(item).category).toBe('plant_protein');
});

it.each([' ', 'a'.repeat(MAX_CUSTOM_NAME_LENGTH + 1)])(
  'rejects the name "%s"',
  name => {
    expect(() => createCustomItem({ name, category: 'meat' })).toThrow(
      RangeError,
    );
  },
);

it('builds a food in each category', () => {
  expect(
    FOOD_CATEGORY_KEYS.map(category => buildFood(category).category),
  ).toEqual(FOOD_CATEGORY_KEYS);
});

it('cooks custom meat as long as the slowest pan-fried meat', () => {
  expect(buildFood('meat').cookMinutesRaw).toBeGreaterThanOrEqual(
    getFood('pork_belly').cookMinutesRaw,
  );
});

it('cuts custom meat small', () => {
  expect(buildFood('meat').rawPreparation).toEqual({
    verb: 'cut',
    suffix: 'into small pieces',
  });
});

it('treats a custom pulse as needing soaking', () => {
  expect(buildFood('pulse').needsSoaking).toBe(true);
});

it('marks only the categories with an unknown vegetarian flag as ambiguous', () => {
  expect(
    FOOD_CATEGORY_KEYS.filter(category =>
      isVegetarianAmbiguous(category, 'Oca'),
    ),
  ).toEqual(['cheese', 'pasta', 'prepared', 'sauce']);
});

it.each([
  ['prepared', true, true],
  ['sauce', undefined, false],
  ['meat', true, false],
  ['vegetable', false, true],
])(
  'resolves category %s with vegetarian %s to %s',
  (category, vegetarian, expectedVegetarian) => {
    expect(buildFood(category, vegetarian).vegetarian).toBe(expectedVegetarian);
  },
);

it('marks a name that contains meat as non-vegetarian in a vegetarian category', () => {
  const item = createCustomItem({ name: 'ham toastie', category: 'bread' });

  expect(getItemFood(item).vegetarian).toBe(false);
});
