import { canFlavourFood, isSoldInFlavours } from './flavours';
import {
  type FoodTerm,
  isFoodTerm,
  isQualifier,
  type Term,
} from './parseTerms';
import { WEIGHT_TOKEN } from './removeSmallPrint';
import {
  DERIVATIVE_TOKENS,
  IMITATION_TOKENS,
  LINK_TOKENS,
  NON_INGREDIENT_TOKENS,
  SENTENCE_TOKENS,
} from './vocabulary';

/** "2 smoked | mackerel | fillets | in oil" */
export interface ProductName {
  leadingTerms: Term[];
  head: FoodTerm;
  trailingTerms: Term[];
  accompaniment: Term[];
}

function isLink(term: Term): boolean {
  return LINK_TOKENS.has(term.text);
}

function hasOnlyQualifiers(line: Term[]): boolean {
  return line.every(term => isQualifier(term) && !isFoodTerm(term));
}

/** Returns whether `line` belongs to the same name as `previousLine`. */
function continuesLine(previousLine: Term[], line: Term[]): boolean {
  const lastTerm = previousLine[previousLine.length - 1];
  const [firstTerm] = line;
  if ([lastTerm, firstTerm].some(term => isLink(term) || term.text === 'and')) {
    return true;
  }
  if (hasOnlyQualifiers(previousLine)) {
    return line.some(isFoodTerm) || hasOnlyQualifiers(line);
  }
  if (!previousLine.some(isFoodTerm) || lastTerm.text === WEIGHT_TOKEN) {
    return false;
  }
  const food = line.find(isFoodTerm)?.food;
  return (
    DERIVATIVE_TOKENS.has(firstTerm.text) ||
    (food !== undefined && isSoldInFlavours(food) && !previousLine.some(isLink))
  );
}

/** Joins the lines of each name. Qualifiers belong to the next food, or to the last if none follows. */
function joinNameLines(lines: Term[][]): Term[][] {
  const names: Term[][] = [];
  lines.forEach((line, index) => {
    const previousName = names.at(-1);
    const isTrailing =
      hasOnlyQualifiers(line) && !lines[index + 1]?.some(isFoodTerm);
    if (
      previousName &&
      ((isTrailing && previousName.some(isFoodTerm)) ||
        continuesLine(previousName, line))
    ) {
      previousName.push(...line);
    } else {
      names.push([...line]);
    }
  });
  return names;
}

function parseName(terms: Term[]): ProductName | undefined {
  const linkIndex = terms.findIndex(isLink);
  const nameTerms = linkIndex === -1 ? terms : terms.slice(0, linkIndex);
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
    !(
      head.food.vegetarian &&
      leadingTerms.some(term => IMITATION_TOKENS.has(term.text))
    )
  );
}

/** Returns the names of the foods that the package with these `lines` contains. */
export function findProductNames(lines: Term[][]): ProductName[] {
  if (lines.flat().some(term => NON_INGREDIENT_TOKENS.has(term.text))) {
    return [];
  }
  const names = joinNameLines(lines).flatMap(terms => parseName(terms) ?? []);

  // A food below "Instant noodles" is their flavour, unless a weight has ended that name.
  return names.filter((name, index) => {
    const previousName: ProductName | undefined = names[index - 1];
    const isFlavour =
      previousName !== undefined &&
      isSoldInFlavours(previousName.head.food) &&
      !previousName.trailingTerms.some(term => term.text === WEIGHT_TOKEN);
    return !isFlavour && isNameOfHeadFood(name);
  });
}
