import { v4 as createUuid } from 'uuid';
import { createItem } from '../src/domain/foods/items';
import { parseFoodEntries } from '../src/domain/foods/parseFoodEntries';
import type { CookingMethod } from '../src/domain/foods/types';
import { generateIdeas } from '../src/domain/ideas/generateIdeas';
import type { BuiltInStyle } from '../src/domain/ideas/types';
import { getToday, shiftDate } from '../src/domain/planning/localDate';
import { createEmptyNight } from '../src/domain/planning/nights';
import type {
  Meal,
  Night,
  NightPlan,
  Template,
} from '../src/domain/planning/types';
import type { SqlConnection } from '../src/services/storage';
import { insertRecords } from './insertRecords';

const PAST_DAY_COUNT = 43;

function createNamedMeal(name: string): Meal {
  return { name, idea: null };
}

/** Returns the first idea for `typedFoods` that uses `method`, or the first of any method. */
function generateMeal(
  typedFoods: string,
  style: BuiltInStyle,
  method: CookingMethod,
): Meal {
  const items = parseFoodEntries(typedFoods).flatMap(entry =>
    entry.food ? createItem(entry.food, entry) : [],
  );
  const ideas = generateIdeas(items, {
    style,
    maxMinutes: 60,
    vegetarian: false,
  });
  const idea = ideas.find(candidate => candidate.method === method) ?? ideas[0];
  return { name: idea.title, idea };
}

function createPlan(
  status: NightPlan['status'],
  meal?: Meal,
  backup?: Meal,
): NightPlan {
  return {
    status,
    mealName: meal?.name ?? null,
    ideaId: meal?.idea?.id ?? null,
    backupName: backup?.name ?? null,
    backupIdeaId: backup?.idea?.id ?? null,
  };
}

/** `plans` starts with Monday. */
function createTemplate(name: string, plans: NightPlan[]): Template {
  const nights = plans.map((plan, index) => ({
    ...plan,
    weekday: (index + 1) % 7,
  }));
  return { id: createUuid(), name, nights };
}

/** Stores a planned week around today, six past weeks, favourites, two templates and a custom style. */
export async function insertSampleData(
  connection: SqlConnection,
): Promise<void> {
  const salad = generateMeal(
    '3 tomatoes, feta, cucumber, cooked chickpeas',
    'mediterranean',
    'assemble',
  );
  const friedRice = generateMeal(
    '2 cooked chicken, 2 cooked rice, broccoli, 2 carrots',
    'chinese',
    'stir_fry',
  );
  const hash = generateMeal(
    '3 cooked potatoes, red pepper, 2 eggs',
    'british',
    'pan_fry',
  );
  const soup = generateMeal(
    'cooked chicken, cooked rice, 2 carrots',
    'italian',
    'simmer',
  );
  const curry = generateMeal(
    '2 cooked chickpeas, 2 spinach, 2 tomatoes',
    'indian',
    'pan_fry',
  );
  const [bolognese, beansOnToast, fishPie, pizza, tacos, roast] = [
    'Spaghetti bolognese',
    'Beans on toast',
    'Fish pie',
    'Homemade pizza',
    'Black bean tacos',
    'Roast chicken',
  ].map(createNamedMeal);
  const favouriteMeals = [
    salad,
    soup,
    bolognese,
    curry,
    pizza,
    createNamedMeal('Crème fraîche pasta'),
    tacos,
    fishPie,
  ];

  const today = getToday();
  function createNight(
    dayOffset: number,
    plan: NightPlan,
    notes?: string,
  ): Night {
    const emptyNight = createEmptyNight(shiftDate(today, dayOffset));
    return { ...emptyNight, ...plan, notes: notes ?? null };
  }

  const pastPlans = [
    createPlan('meal', roast),
    createPlan('leftovers'),
    createPlan('meal', curry),
    createPlan('meal', fishPie, beansOnToast),
    createPlan('meal', pizza),
    createPlan('eating_out'),
    createPlan('meal', soup),
    createPlan('meal', tacos),
    createPlan('empty'),
    createPlan('meal', hash),
    createPlan('meal', bolognese),
    createPlan('no_plan'),
  ];
  const pastNights = Array.from({ length: PAST_DAY_COUNT - 1 }, (_, index) =>
    createNight(index - PAST_DAY_COUNT, pastPlans[index % pastPlans.length]),
  );

  await insertRecords(connection, {
    ideas: [salad, friedRice, hash, soup, curry].flatMap(
      meal => meal.idea ?? [],
    ),
    nights: [
      ...pastNights,
      createNight(-1, createPlan('meal', salad)),
      createNight(0, createPlan('meal', friedRice, beansOnToast)),
      createNight(1, createPlan('leftovers')),
      createNight(2, createPlan('meal', hash), 'Use the soft pepper first'),
      createNight(3, createPlan('eating_out'), 'Table at 7.30'),
      createNight(5, createPlan('meal', bolognese)),
      createNight(6, createPlan('no_plan')),
      createNight(8, createPlan('meal', tacos, soup)),
    ],
    favourites: favouriteMeals.map(({ name, idea }, index) => ({
      id: createUuid(),
      name,
      ideaId: idea?.id ?? null,
      createdAt: `${shiftDate(today, -index - 2)}T12:00:00.000Z`,
    })),
    templates: [
      createTemplate('Busy week', [
        createPlan('meal', friedRice),
        createPlan('leftovers'),
        createPlan('meal', beansOnToast),
        createPlan('meal', tacos),
        createPlan('eating_out'),
      ]),
      createTemplate('Winter comfort', [
        createPlan('meal', soup),
        createPlan('meal', fishPie),
        createPlan('meal', curry),
        createPlan('leftovers'),
        createPlan('meal', pizza),
        createPlan('no_plan'),
        createPlan('meal', roast),
      ]),
    ],
    customStyles: [
      {
        id: createUuid(),
        name: 'Smoky barbecue',
        seasonings: ['smoked paprika', 'cumin', 'garlic powder'],
        method: 'bake',
      },
    ],
  });
}
