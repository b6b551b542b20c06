import fc from 'fast-check';
import { buildCustomStyle, buildIdea } from '../../../../test/builders/ideas';
import { buildFavourite, buildNight } from '../../../../test/builders/planning';
import { EXPORT_DIRECTORY } from '../../../../test/fakes/files';
import { DEFAULT_SETTINGS } from '../../../stores/settings';
import { FOODS } from '../../foods/catalog';
import { createCustomItem } from '../../foods/customFood';
import { createItem } from '../../foods/items';
import {
  FOOD_CATEGORY_KEYS,
  MAX_ITEM_COUNT,
  MAX_PIECES,
} from '../../foods/types';
import { generateIdeas } from '../../ideas/generateIdeas';
import { BUILT_IN_STYLES } from '../../ideas/types';
import { parseBackup } from './parseBackup';
import { serializeBackup } from './serializeBackup';

const CREATED_AT = '2027-01-12T17:30:00.000Z';
const EMPTY_TABLES = {
  ideas: [],
  nights: [],
  favourites: [],
  templates: [],
  customStyles: [],
};
const STORED_IDEA = { ...buildIdea(), createdAt: CREATED_AT };

function serializeTables(tables, settings = DEFAULT_SETTINGS) {
  return serializeBackup(
    { ...EMPTY_TABLES, ...tables },
    settings,
    new Date(CREATED_AT),
  );
}

it('writes a valid backup of a fresh install', () => {
  expect(parseBackup(serializeTables({}))).toMatchObject({
    backup: EMPTY_TABLES,
  });
});

it('omits an unreferenced idea', () => {
  expect(JSON.parse(serializeTables({ ideas: [STORED_IDEA] })).ideas).toEqual(
    [],
  );
});

it.each([
  ['meal', { nights: [buildNight({ ideaId: STORED_IDEA.id })] }],
  ['backup', { nights: [buildNight({ backupIdeaId: STORED_IDEA.id })] }],
  [
    'favourite',
    { favourites: [buildFavourite('Rice', { ideaId: STORED_IDEA.id })] },
  ],
  ['template', { templates: [{ nights: [{ ideaId: STORED_IDEA.id }] }] }],
])('keeps the idea of a %s', (_name, tables) => {
  const json = serializeTables({ ...tables, ideas: [STORED_IDEA] });

  expect(JSON.parse(json).ideas).toEqual([STORED_IDEA]);
});

it('omits exportDirectory', () => {
  const settings = { ...DEFAULT_SETTINGS, exportDirectory: EXPORT_DIRECTORY };

  const json = serializeTables({}, settings);

  expect(JSON.parse(json).settings).not.toHaveProperty('exportDirectory');
});

it('round-trips generated ideas', () => {
  const itemArbitrary = fc.constantFrom(
    ...FOODS.map((food, index) =>
      createItem(food, { pieces: (index % MAX_PIECES) + 1, confidence: 0.5 }),
    ),
    ...FOOD_CATEGORY_KEYS.map(category =>
      createCustomItem({ name: 'Nan’s special', category }),
    ),
  );
  const customStyle = buildCustomStyle('Smoky', {
    seasonings: ['paprika', 'cumin'],
  });
  const inputs = fc.sample(
    fc.tuple(
      fc.uniqueArray(itemArbitrary, { maxLength: MAX_ITEM_COUNT, size: 'max' }),
      fc.constantFrom(...BUILT_IN_STYLES, customStyle),
    ),
    { numRuns: 400, seed: 1 },
  );
  const ideas = inputs
    .flatMap(([items, style]) =>
      generateIdeas(items, { style, maxMinutes: 60, vegetarian: false }),
    )
    .map((idea, index) => ({
      ...idea,
      id: `${idea.id}-${index}`,
      createdAt: CREATED_AT,
    }));
  const favourites = ideas.map(({ id, title }) =>
    buildFavourite(title, { id, ideaId: id }),
  );

  const result = parseBackup(serializeTables({ ideas, favourites }));

  expect(ideas.length).toBeGreaterThan(200);
  expect(result.backup.ideas).toEqual(ideas);
});
