import { isSoldInFlavours } from './flavours';
import {
  isFoodTerm,
  isLink,
  isQualifier,
  startsWithProductNoun,
  type Term,
} from './parseTerms';
import { WEIGHT_TOKEN } from './removeSmallPrint';

/** Returns whether `line`, which precedes `nextLine`, belongs to `name`. */
function isPartOfName(
  name: Term[],
  line: Term[],
  nextLine: Term[] = [],
): boolean {
  const lastTerm = name[name.length - 1];
  const nameFood = name.filter(isFoodTerm).at(-1)?.food;
  const foodTerm = line.find(isFoodTerm);

  if ([lastTerm, line[0]].some(term => isLink(term) || term.text === 'and')) {
    return true;
  }
  // "6 large" above "eggs"
  if (!nameFood) {
    return name.every(isQualifier);
  }
  // "500 g" below "carrots", unless it describes the food on the next line
  if (line.every(isQualifier) && !foodTerm) {
    return (
      line.at(-1)?.text === WEIGHT_TOKEN ||
      !nextLine.some(isFoodTerm) ||
      startsWithProductNoun(nextLine)
    );
  }
  // "10 rashers" below "back bacon"
  if (line.every(isQualifier)) {
    return foodTerm?.food.category === nameFood.category;
  }
  // "soup" or "tortellini" below "mushroom"
  const isBareNoun =
    foodTerm !== undefined &&
    isSoldInFlavours(foodTerm.food) &&
    !foodTerm.text.includes(' ');
  const isNameComplete = lastTerm.text === WEIGHT_TOKEN || name.some(isLink);
  return !isNameComplete && (isBareNoun || startsWithProductNoun(line));
}

/** Joins the `lines` of a package so that each name is one list of terms. */
export function joinNameLines(lines: Term[][]): Term[][] {
  const names: Term[][] = [];
  lines.forEach((line, index) => {
    const name = names.at(-1);
    if (name && isPartOfName(name, line, lines[index + 1])) {
      name.push(...line);
    } else {
      names.push([...line]);
    }
  });
  return names;
}
