import fc from 'fast-check';
import {
  basketArbitrary,
  filtersArbitrary,
} from '../../../test/ideas/arbitraries';
import { findUnconfirmedFoods } from '../../../test/ideas/findUnconfirmedFoods';
import {
  findHeatIndex,
  maskItemNames,
  measureCookingMinutes,
  parseSteps,
  sumMinutes,
} from '../../../test/ideas/parseSteps';
import { getItemFood } from '../foods/items';
import { generateIdeas } from './generateIdeas';
import { formatBasicAmount } from './labels';

const RUN_OPTIONS = {
  seed: Number(process.env.PROPERTY_SEED ?? 1),
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 300),
  unbiased: true,
};

const COOKED_THROUGH = /until .*cooked through/;
const ANY_DONENESS =
  /until .*(cooked through|tender|soft|set|wilted|golden|piping hot|reduced|thick)/;

const cachedIdeas = new Map();

/** The properties share a seed, and therefore their inputs. */
function generateCachedIdeas(items, filters) {
  const key = JSON.stringify([items, filters]);
  if (!cachedIdeas.has(key)) {
    cachedIdeas.set(key, generateIdeas(items, filters));
  }
  return cachedIdeas.get(key);
}

function assertForEveryResult(check) {
  fc.assert(
    fc.property(basketArbitrary, filtersArbitrary, (items, filters) => {
      check(generateCachedIdeas(items, filters), items, filters);
    }),
    RUN_OPTIONS,
  );
}

/** Fails with the text of the first idea for which `findViolations` returns anything. */
function assertNoViolations(findViolations) {
  assertForEveryResult((ideas, items, filters) => {
    const failures = ideas
      .map(idea => ({
        title: idea.title,
        steps: idea.steps,
        violations: findViolations(idea, items, filters),
      }))
      .filter(({ violations }) => violations.length > 0);
    expect(failures).toEqual([]);
  });
}

function assertNoItemViolates(isViolation) {
  assertNoViolations(idea => {
    const sentences = parseSteps(idea);
    return idea.items
      .filter((item, index) =>
        isViolation({ item, index, food: getItemFood(item), sentences, idea }),
      )
      .map(({ foodKey }) => foodKey);
  });
}

function assertTextNeverMatches(pattern) {
  assertNoViolations(
    ({ title, steps }) => [title, ...steps].join('\n').match(pattern) ?? [],
  );
}

function mustCook(item, food) {
  return item.isMain && item.state === 'raw' && food.heat === 'required';
}

describe('determinism', () => {
  it('gives the same ideas for the same items in any order', () => {
    const shuffledBaskets = basketArbitrary.chain(items =>
      fc.tuple(
        fc.constant(items),
        fc.shuffledSubarray(items, { minLength: items.length }),
      ),
    );

    fc.assert(
      fc.property(
        shuffledBaskets,
        filtersArbitrary,
        ([items, shuffledItems], filters) => {
          expect(generateIdeas(shuffledItems, filters)).toEqual(
            generateIdeas(items, filters),
          );
        },
      ),
      RUN_OPTIONS,
    );
  });

  it('reads no clock, random source or locale', () => {
    const cases = fc.sample(
      fc.tuple(basketArbitrary, filtersArbitrary),
      RUN_OPTIONS,
    );
    const spies = [
      jest.spyOn(Date, 'now'),
      jest.spyOn(Math, 'random'),
      jest.spyOn(String.prototype, 'localeCompare'),
      jest.spyOn(Number.prototype, 'toLocaleString'),
    ];

    cases.forEach(([items, filters]) => generateIdeas(items, filters));

    const callCounts = spies.map(spy => spy.mock.calls.length);
    jest.restoreAllMocks();
    expect(callCounts).toEqual([0, 0, 0, 0]);
  });
});

describe('confirmed items', () => {
  it('lists only confirmed items, with their pieces and state', () => {
    assertNoViolations((idea, items) =>
      idea.items.filter(
        used =>
          !items.some(
            ({ foodKey, pieces, state }) =>
              foodKey === used.foodKey &&
              pieces === used.pieces &&
              state === used.state,
          ),
      ),
    );
  });

  it('lists every confirmed item as used or omitted, once', () => {
    const listKeys = entries => entries.map(({ foodKey }) => foodKey).sort();

    assertForEveryResult((ideas, items) =>
      ideas.forEach(idea =>
        expect(listKeys([...idea.items, ...idea.omittedItems])).toEqual(
          listKeys(items),
        ),
      ),
    );
  });

  it('names or implies no other food', () => {
    assertNoViolations(findUnconfirmedFoods);
  });

  it('uses water only to simmer', () => {
    assertForEveryResult(ideas =>
      ideas.forEach(idea => {
        const isSimmered = idea.method === 'simmer';
        expect(
          /\bwater\b/.test(maskItemNames(idea.steps.join(' '), idea)),
        ).toBe(isSimmered);
        expect(idea.basics.some(({ name }) => name === 'water')).toBe(
          isSimmered,
        );
      }),
    );
  });

  it('uses every item in the steps, with a count above 1 at first mention', () => {
    assertNoItemViolates(({ item, index, sentences }) => {
      const firstMention = sentences.find(({ items }) => items.includes(item));
      const countedName = new RegExp(
        `\\b${item.pieces} (\\w+ (of )?)?(raw |cooked )?@${index}@`,
      );
      return (
        !firstMention ||
        (item.pieces > 1 && !countedName.test(firstMention.text))
      );
    });
  });

  it('uses every basic in the steps, with its exact amount', () => {
    assertNoViolations(idea =>
      idea.basics.filter(basic => {
        const name = basic.name === 'seasoning' ? '(of )?blend' : basic.name;
        return !new RegExp(` ${formatBasicAmount(basic)} ${name}`).test(
          maskItemNames(idea.steps.join(' '), idea),
        );
      }),
    );
  });

  it('emphasizes only phrases that occur in the steps', () => {
    assertNoViolations(({ emphasizedPhrases, steps }) =>
      emphasizedPhrases.filter(
        phrase => !steps.some(step => step.includes(phrase)),
      ),
    );
  });
});

describe('raw food', () => {
  it('gets at least cookMinutesRaw of heat before its doneness check', () => {
    assertNoItemViolates(({ item, food, sentences }) => {
      const doneness = ['meat', 'fish', 'prepared'].includes(food.category)
        ? COOKED_THROUGH
        : ANY_DONENESS;
      return (
        mustCook(item, food) &&
        measureCookingMinutes(sentences, item, doneness) < food.cookMinutesRaw
      );
    });
  });

  it('is simmered if it needs water', () => {
    assertNoItemViolates(
      ({ item, food, idea }) =>
        item.state === 'raw' && food.needsWater && idea.method !== 'simmer',
    );
  });

  it('is never used if it needs soaking', () => {
    assertNoItemViolates(
      ({ item, food }) => item.state === 'raw' && food.needsSoaking,
    );
  });
});

describe('cooked food', () => {
  it('is piping hot within 15 minutes of going on the heat', () => {
    assertNoItemViolates(({ item, food, sentences }) => {
      if (
        item.state === 'raw' ||
        !item.isMain ||
        ['cheese', 'bread', 'fruit'].includes(food.category) ||
        food.group.includes('tomato') ||
        // These flavour a broth from its start.
        item.foodKey === 'dried_mushroom'
      ) {
        return false;
      }
      const minutes = measureCookingMinutes(sentences, item, /piping hot/);
      return (
        findHeatIndex(sentences, item) !== -1 && (minutes === 0 || minutes > 15)
      );
    });
  });

  it('is never served cold if it is rice, mince or a hot dish', () => {
    const hotGroups = [
      'rice',
      'mince',
      'mash',
      'saucy_dish',
      'soup',
      'grain_dish',
      'baked_dish',
    ];

    assertNoItemViolates(
      ({ item, food, sentences }) =>
        item.state === 'cooked' &&
        hotGroups.includes(food.group) &&
        measureCookingMinutes(sentences, item, /piping hot/) < 3,
    );
  });
});

describe('order and time', () => {
  it('never cooks a quick, delicate food for as long as a slow one', () => {
    const delicateGroups = [
      'shellfish',
      'white_fish',
      'oily_fish',
      'leafy_green',
      'pea',
      'shoot',
      'egg',
    ];

    assertNoItemViolates(
      ({ item, food, sentences }) =>
        delicateGroups.includes(food.group) &&
        findHeatIndex(sentences, item) !== -1 &&
        measureCookingMinutes(sentences, item, ANY_DONENESS) >
          food.cookMinutesRaw + 10,
    );
  });

  it('keeps salad, avocado, cold sauces and soft herbs off the heat', () => {
    assertNoItemViolates(
      ({ item, food, sentences }) =>
        food.heat === 'never' && findHeatIndex(sentences, item) !== -1,
    );
  });

  it("fits the minutes of the steps into the idea's minutes", () => {
    assertForEveryResult(ideas =>
      ideas.forEach(idea =>
        expect(sumMinutes(parseSteps(idea))).toBeLessThanOrEqual(idea.minutes),
      ),
    );
  });
});

describe('text', () => {
  it('has 3 to 5 steps within the length limit', () => {
    assertForEveryResult(ideas =>
      ideas.forEach(({ steps, items }) => {
        expect([3, 4, 5]).toContain(steps.length);
        expect(Math.max(...steps.map(step => step.length))).toBeLessThanOrEqual(
          items.length <= 4 ? 160 : 240,
        );
      }),
    );
  });

  it('gives each idea its own title and steps', () => {
    assertForEveryResult(ideas => {
      expect(new Set(ideas.map(({ title }) => title)).size).toBe(ideas.length);
      expect(ideas.map(({ steps }) => steps.join())).toEqual([
        ...new Set(ideas.map(({ steps }) => steps.join())),
      ]);
    });
  });

  it('has a sentence-case title of at most 80 characters and three foods', () => {
    assertForEveryResult(ideas =>
      ideas.forEach(idea => {
        const properNouns = idea.items
          .map(getItemFood)
          .filter(food => food.isProperNoun)
          .map(({ pluralLabel }) => pluralLabel)
          .join();
        const laterCapitals = idea.title.match(/(?<= )\p{Lu}\p{L}*/gu) ?? [];
        expect(idea.title).toMatch(/^\p{Lu}.{3,79}$/u);
        expect(
          laterCapitals.filter(word => !properNouns.includes(word)),
        ).toEqual([]);
        expect(
          new Set(
            maskItemNames(idea.title.replace(/five-spice/i, ''), idea).match(
              /@\d+@/g,
            ),
          ).size,
        ).toBeLessThanOrEqual(3);
      }),
    );
  });

  it('has no placeholder, doubled word, broken list or wrong plural', () => {
    assertTextNeverMatches(
      /[{}[\]<>]|undefined|NaN| {2}| [,.]|\b(\w+) \1\b|\b(and|with|the)[,.]|\b(0|1|-\d+) minutes|\b[2-9] minute\b|\ba [aeio]|[.\n] ?[a-z]/,
    );
  });

  it('makes no claim about freshness, safety or internal temperature', () => {
    assertTextNeverMatches(
      /fresh|\bsafe|allerg|(gluten|dairy|nut)-free|internal|\b\d{2} ?°C|°F/i,
    );
  });
});

describe('filters and ranking', () => {
  it('offers at most five ideas, all within maxMinutes', () => {
    assertForEveryResult((ideas, _, { maxMinutes }) => {
      expect(ideas.length).toBeLessThanOrEqual(5);
      expect(ideas.filter(({ minutes }) => minutes > maxMinutes)).toEqual([]);
    });
  });

  it('offers only vegetarian food under the vegetarian filter', () => {
    assertNoViolations((idea, _, { vegetarian }) =>
      idea.items.filter(
        item =>
          vegetarian && !(idea.vegetarian && getItemFood(item).vegetarian),
      ),
    );
  });

  it('uses at least two thirds as many main foods in each idea as in the first', () => {
    assertForEveryResult(ideas => {
      const mainCounts = ideas.map(
        ({ items }) => items.filter(({ isMain }) => isMain).length,
      );
      expect(
        mainCounts.filter(
          count => count > mainCounts[0] || 3 * count < 2 * mainCounts[0],
        ),
      ).toEqual([]);
    });
  });
});
