import { canFlavourFood } from './flavours';
import { joinNameLines } from './joinNameLines';
import {
  type FoodTerm,
  isFoodTerm,
  isLink,
  isNonIngredient,
  isQualifier,
  joinTerms,
  type Term,
} from './parseTerms';
import { WEIGHT_TOKEN } from './removeSmallPrint';
import {
  AMBIGUOUS_NAMES,
  FLAVOURLESS_NAME_PATTERN,
  IMITATION_PATTERN,
  SENTENCE_TOKENS,
} from './vocabulary';

/** "2 smoked | mackerel | fillets | in oil" */
export interface ProductName {
  leadingTerms: Term[];
  head: FoodTerm;
  trailingTerms: Term[];
  accompaniment: Term[];
}

/** A name ends at a link, or at other text after its weight. */
function parseName(terms: Term[]): ProductName | undefined {
  const firstFoodIndex = terms.findIndex(isFoodTerm);
  const weightIndex = terms.findIndex(
    (term, index) => index > firstFoodIndex && term.text === WEIGHT_TOKEN,
  );
  const endIndex = terms.findIndex(
    (term, index) =>
      isLink(term) ||
      (weightIndex !== -1 && index > weightIndex && !isQualifier(term)),
  );
  const nameTerms = endIndex === -1 ? terms : terms.slice(0, endIndex);
  const foodTerms = nameTerms.filter(isFoodTerm);
  // In "feta cheese" and "garlic cloves" the last food only describes the first.
  const head =
    foodTerms.filter(term => !isQualifier(term)).at(-1) ?? foodTerms.at(-1);
  if (!head) {
    return undefined;
  }
  const headIndex = nameTerms.indexOf(head);
  return {
    leadingTerms: nameTerms.slice(0, headIndex),
    head,
    trailingTerms: nameTerms.slice(headIndex + 1),
    accompaniment: terms.slice(nameTerms.length),
  };
}

/** Returns whether the name has the form "cheese and onion", which is a flavour without its product. */
function isFlavourPair({
  leadingTerms,
  head,
  trailingTerms,
}: ProductName): boolean {
  const isSecondOfPair =
    leadingTerms.at(-1)?.text === 'and' && head.food.category !== 'prepared';
  const isFirstOfPair =
    trailingTerms[0]?.text === 'and' && trailingTerms.some(isFoodTerm);
  return isSecondOfPair || isFirstOfPair;
}

function isNameOfHeadFood(name: ProductName): boolean {
  const { leadingTerms, head, trailingTerms } = name;
  return (
    trailingTerms.every(isQualifier) &&
    !isFlavourPair(name) &&
    leadingTerms.every(({ text, food }) =>
      food ? canFlavourFood(food, head.food) : !SENTENCE_TOKENS.has(text),
    ) &&
    !AMBIGUOUS_NAMES.has(head.text) &&
    !IMITATION_PATTERN.test(
      joinTerms([...leadingTerms, head, ...trailingTerms]),
    )
  );
}

/** Returns whether `name` is a word such as "cheese" on a package that also says "mozzarella". */
function isCategoryOfAnother(
  { head }: ProductName,
  names: ProductName[],
): boolean {
  return names.some(
    ({ head: { food } }) => food !== head.food && food.category === head.text,
  );
}

/** Returns the names of the foods that the package with these `lines` contains. */
export function findProductNames(lines: Term[][]): ProductName[] {
  if (lines.flat().some(isNonIngredient)) {
    return [];
  }
  const names = joinNameLines(lines).flatMap(terms => parseName(terms) ?? []);

  // A food below "Instant noodles" is their flavour, unless a weight has ended that name.
  return names.filter((name, index) => {
    const previousName: ProductName | undefined = names[index - 1];
    const isFlavour =
      previousName !== undefined &&
      FLAVOURLESS_NAME_PATTERN.test(previousName.head.text) &&
      !previousName.leadingTerms.some(isFoodTerm) &&
      !previousName.trailingTerms.some(term => term.text === WEIGHT_TOKEN);
    return (
      !isFlavour && !isCategoryOfAnother(name, names) && isNameOfHeadFood(name)
    );
  });
}
