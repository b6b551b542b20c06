import { v4 as createUuid } from 'uuid';
import { createItem } from '../src/domain/foods/items';
import { parseFoodEntries } from '../src/domain/foods/parseFoodEntries';
import type { CookingMethod } from '../src/domain/foods/types';
import { generateIdeas } from '../src/domain/ideas/generateIdeas';
import type { BuiltInStyle } from '../src/domain/ideas/types';
import { getToday, shiftDate } from '../src/domain/planning/localDate';
import { createEmptyNight } from '../src/domain/planning/nights';
import type {
  Favourite,
  Meal,
  Night,
  NightPlan,
  Template,
} from '../src/domain/planning/types';
import type { SqlConnection } from '../src/services/storage';
import { insertRecords } from './insertRecords';

type SampleMeals = ReturnType<typeof createMeals>;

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

function createNight(
  dayOffset: number,
  plan: NightPlan,
  notes?: string,
): Night {
  const emptyNight = createEmptyNight(shiftDate(getToday(), dayOffset));
  return { ...emptyNight, ...plan, notes: notes ?? null };
}

function createMeals() {
  return {
    salad: generateMeal(
      '3 tomatoes, feta, cucumber, cooked chickpeas',
      'mediterranean',
      'assemble',
    ),
    friedRice: generateMeal(
      '2 cooked chicken, 2 cooked rice, broccoli, 2 carrots',
      'chinese',
      'stir_fry',
    ),
    hash: generateMeal(
      '3 cooked potatoes, red pepper, 2 eggs',
      'british',
      'pan_fry',
    ),
    soup: generateMeal(
      'cooked chicken, cooked rice, 2 carrots',
      'italian',
      'simmer',
    ),
    curry: generateMeal(
      '2 cooked chickpeas, 2 spinach, 2 tomatoes',
      'indian',
      'pan_fry',
    ),
    bolognese: createNamedMeal('Spaghetti bolognese'),
    beansOnToast: createNamedMeal('Beans on toast'),
    fishPie: createNamedMeal('Fish pie'),
    pizza: createNamedMeal('Homemade pizza'),
    tacos: createNamedMeal('Black bean tacos'),
    roast: createNamedMeal('Roast chicken'),
  };
}

function createNights(meals: SampleMeals): Night[] {
  const pastPlans = [
    createPlan('meal', meals.roast),
    createPlan('leftovers'),
    createPlan('meal', meals.curry),
    createPlan('meal', meals.fishPie, meals.beansOnToast),
    createPlan('meal', meals.pizza),
    createPlan('eating_out'),
    createPlan('meal', meals.soup),
    createPlan('meal', meals.tacos),
    createPlan('empty'),
    createPlan('meal', meals.hash),
    createPlan('meal', meals.bolognese),
    createPlan('no_plan'),
  ];
  const pastNights = Array.from({ length: PAST_DAY_COUNT - 1 }, (_, index) =>
    createNight(index - PAST_DAY_COUNT, pastPlans[index % pastPlans.length]),
  );

  return [
    ...pastNights,
    createNight(-1, createPlan('meal', meals.salad)),
    createNight(0, createPlan('meal', meals.friedRice, meals.beansOnToast)),
    createNight(1, createPlan('leftovers')),
    createNight(2, createPlan('meal', meals.hash), 'Use the soft pepper first'),
    createNight(3, createPlan('eating_out'), 'Table at 7.30'),
    createNight(5, createPlan('meal', meals.bolognese)),
    createNight(6, createPlan('no_plan')),
    createNight(8, createPlan('meal', meals.tacos, meals.soup)),
  ];
}

function createFavourites(meals: SampleMeals): Favourite[] {
  const favouriteMeals = [
    meals.salad,
    meals.soup,
    meals.bolognese,
    meals.curry,
    meals.pizza,
    createNamedMeal('Crème fraîche pasta'),
    meals.tacos,
    meals.fishPie,
  ];

  return favouriteMeals.map(({ name, idea }, index) => ({
    id: createUuid(),
    name,
    ideaId: idea?.id ?? null,
    createdAt: `${shiftDate(getToday(), -index - 2)}T12:00:00.000Z`,
  }));
}

function createTemplates(meals: SampleMeals): Template[] {
  return [
    createTemplate('Busy week', [
      createPlan('meal', meals.friedRice),
      createPlan('leftovers'),
      createPlan('meal', meals.beansOnToast),
      createPlan('meal', meals.tacos),
      createPlan('eating_out'),
    ]),
    createTemplate('Winter comfort', [
      createPlan('meal', meals.soup),
      createPlan('meal', meals.fishPie),
      createPlan('meal', meals.curry),
      createPlan('leftovers'),
      createPlan('meal', meals.pizza),
      createPlan('no_plan'),
      createPlan('meal', meals.roast),
    ]),
  ];
}

/** Stores a planned week around today, six past weeks, favourites, two templates and a custom style. */
export async function insertSampleData(
  connection: SqlConnection,
): Promise<void> {
  const meals = createMeals();
  await insertRecords(connection, {
    ideas: Object.values(meals).flatMap(meal => meal.idea ?? []),
    nights: createNights(meals),
    favourites: createFavourites(meals),
    templates: createTemplates(meals),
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
