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

const COOKED_THROUGH_PATTERN = /until .*cooked through/;
const ANY_DONENESS_PATTERN =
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

function assertForEveryResult(assertResult) {
  fc.assert(
    fc.property(basketArbitrary, filtersArbitrary, (items, filters) => {
      assertResult(generateCachedIdeas(items, filters), items, filters);
    }),
    RUN_OPTIONS,
  );
}

function assertForEveryIdea(assertIdea) {
  assertForEveryResult((ideas, items) =>
    ideas.forEach(idea => assertIdea(idea, items)),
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

function requiresCooking(item, food) {
  return item.isMain && item.state === 'raw' && food.heat === 'required';
}

function findFirstMention(sentences, item) {
  return sentences.find(({ items }) => items.includes(item));
}

function countMainItems({ items }) {
  return items.filter(({ isMain }) => isMain).length;
}

describe('determinism', () => {
  it('returns the same ideas for the same items in any order', () => {
    const basketPairArbitrary = basketArbitrary.chain(items =>
      fc.tuple(
        fc.constant(items),
        fc.shuffledSubarray(items, { minLength: items.length }),
      ),
    );

    fc.assert(
      fc.property(
        basketPairArbitrary,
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
    const inputs = fc.sample(
      fc.tuple(basketArbitrary, filtersArbitrary),
      RUN_OPTIONS,
    );
    const spies = [
      jest.spyOn(Date, 'now'),
      jest.spyOn(Math, 'random'),
      jest.spyOn(String.prototype, 'localeCompare'),
      jest.spyOn(Number.prototype, 'toLocaleString'),
    ];

    inputs.forEach(([items, filters]) => generateIdeas(items, filters));

    const callCounts = spies.map(spy => spy.mock.calls.length);
    jest.restoreAllMocks();
    expect(callCounts).toEqual([0, 0, 0, 0]);
  });
});

describe('confirmed items', () => {
  it('lists only confirmed items, with their pieces and state', () => {
    assertNoViolations((idea, items) =>
      idea.items.filter(
        usedItem =>
          !items.some(
            ({ foodKey, pieces, state }) =>
              foodKey === usedItem.foodKey &&
              pieces === usedItem.pieces &&
              state === usedItem.state,
          ),
      ),
    );
  });

  it('lists every confirmed item as used or omitted, once', () => {
    const listSortedFoodKeys = items =>
      items.map(({ foodKey }) => foodKey).sort();

    assertForEveryIdea((idea, items) =>
      expect(listSortedFoodKeys([...idea.items, ...idea.omittedItems])).toEqual(
        listSortedFoodKeys(items),
      ),
    );
  });

  it('names or implies no other food', () => {
    assertNoViolations(findUnconfirmedFoods);
  });

  it('mentions water in the steps if and only if the method is simmer', () => {
    assertForEveryIdea(idea =>
      expect(/\bwater\b/.test(maskItemNames(idea.steps.join(' '), idea))).toBe(
        idea.method === 'simmer',
      ),
    );
  });

  it('lists water as a basic if and only if the method is simmer', () => {
    assertForEveryIdea(({ basics, method }) =>
      expect(basics.some(({ name }) => name === 'water')).toBe(
        method === 'simmer',
      ),
    );
  });

  it('mentions every item in the steps', () => {
    assertNoItemViolates(
      ({ item, sentences }) => !findFirstMention(sentences, item),
    );
  });

  it('states a piece count above 1 at the first mention', () => {
    assertNoItemViolates(({ item, index, sentences }) => {
      const countedNamePattern = new RegExp(
        `\\b${item.pieces} (\\w+ (of )?)?(raw |cooked )?@${index}@`,
      );
      return (
        item.pieces > 1 &&
        !countedNamePattern.test(findFirstMention(sentences, item)?.text ?? '')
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
      const donenessPattern = ['meat', 'fish', 'prepared'].includes(
        food.category,
      )
        ? COOKED_THROUGH_PATTERN
        : ANY_DONENESS_PATTERN;
      return (
        requiresCooking(item, food) &&
        measureCookingMinutes(sentences, item, donenessPattern) <
          food.cookMinutesRaw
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
  it('cooks a delicate food for at most 10 minutes more than cookMinutesRaw', () => {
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
        measureCookingMinutes(sentences, item, ANY_DONENESS_PATTERN) >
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
    assertForEveryIdea(idea =>
      expect(sumMinutes(parseSteps(idea))).toBeLessThanOrEqual(idea.minutes),
    );
  });
});

describe('text', () => {
  it('has 3 to 5 steps', () => {
    assertForEveryIdea(({ steps }) =>
      expect([3, 4, 5]).toContain(steps.length),
    );
  });

  it('limits a step to 160 characters, or 240 for more than four items', () => {
    assertForEveryIdea(({ steps, items }) =>
      expect(Math.max(...steps.map(step => step.length))).toBeLessThanOrEqual(
        items.length <= 4 ? 160 : 240,
      ),
    );
  });

  it('has a unique title for each idea', () => {
    assertForEveryResult(ideas =>
      expect(new Set(ideas.map(({ title }) => title)).size).toBe(ideas.length),
    );
  });

  it('has unique steps for each idea', () => {
    assertForEveryResult(ideas => {
      const stepTexts = ideas.map(({ steps }) => steps.join());
      expect(stepTexts).toEqual([...new Set(stepTexts)]);
    });
  });

  it('has a title of 4 to 80 characters', () => {
    assertForEveryIdea(({ title }) => expect(title).toMatch(/^.{4,80}$/u));
  });

  it('starts a title with an uppercase letter', () => {
    assertForEveryIdea(({ title }) => expect(title).toMatch(/^\p{Lu}/u));
  });

  it('capitalizes only proper nouns after the first word of a title', () => {
    assertNoViolations(({ items, title }) => {
      const properNouns = items
        .map(getItemFood)
        .filter(food => food.isProperNoun)
        .map(({ pluralLabel }) => pluralLabel)
        .join();
      const capitalizedWords = title.match(/(?<= )\p{Lu}\p{L}*/gu) ?? [];
      return capitalizedWords.filter(word => !properNouns.includes(word));
    });
  });

  it('names at most three foods in a title', () => {
    assertForEveryIdea(idea => {
      const maskedTitle = maskItemNames(
        idea.title.replace(/five-spice/i, ''),
        idea,
      );
      expect(new Set(maskedTitle.match(/@\d+@/g)).size).toBeLessThanOrEqual(3);
    });
  });

  it.each([
    ['unresolved placeholder', /[{}[\]<>]|undefined|NaN/],
    ['extra space', / {2}| [,.]/],
    ['duplicate word', /\b(\w+) \1\b/],
    ['incomplete list', /\b(and|with|the)[,.]/],
    ['zero or negative duration', /(\b0|-\d+) minutes/],
    ['incorrect plural', /\b1 minutes|\b[2-9] minute\b/],
    ['"a" before a vowel', /\ba [aeio]/],
    ['sentence that starts in lowercase', /[.\n] ?[a-z]/],
  ])('has no %s', (_, pattern) => {
    assertTextNeverMatches(pattern);
  });

  it.each([
    ['freshness', /fresh/i],
    ['safety', /\bsafe/i],
    ['allergens', /allerg|(gluten|dairy|nut)-free/i],
    ['internal temperature', /internal|\b\d{2} ?°C|°F/i],
  ])('makes no claim about %s', (_, pattern) => {
    assertTextNeverMatches(pattern);
  });
});

describe('filters and ranking', () => {
  it('returns at most five ideas', () => {
    assertForEveryResult(ideas => expect(ideas.length).toBeLessThanOrEqual(5));
  });

  it('returns no idea that exceeds maxMinutes', () => {
    assertForEveryResult((ideas, _, { maxMinutes }) =>
      expect(ideas.filter(({ minutes }) => minutes > maxMinutes)).toEqual([]),
    );
  });

  it('offers only vegetarian food under the vegetarian filter', () => {
    assertNoViolations((idea, _, { vegetarian }) =>
      idea.items.filter(
        item =>
          vegetarian && !(idea.vegetarian && getItemFood(item).vegetarian),
      ),
    );
  });

  it('uses the most main foods in the first idea', () => {
    assertForEveryResult(ideas => {
      const mainCounts = ideas.map(countMainItems);
      expect(mainCounts.filter(count => count > mainCounts[0])).toEqual([]);
    });
  });

  it('uses at least two thirds as many main foods in each idea as in the first', () => {
    assertForEveryResult(ideas => {
      const mainCounts = ideas.map(countMainItems);
      expect(mainCounts.filter(count => 3 * count < 2 * mainCounts[0])).toEqual(
        [],
      );
    });
  });
});
