import {
  isFoodTerm,
  parseTerms,
  startsWithProductNoun,
  type Term,
  tokenizeLine,
} from './parseTerms';
import { removeSmallPrint, WEIGHT_TOKEN } from './removeSmallPrint';
import {
  FLAVOURLESS_NAME_PATTERN,
  LINK_TOKENS,
  MEAT_FREE_TOKENS,
} from './vocabulary';

const MAX_NAME_LINE_COUNT = 3;

export interface PackageLabel {
  lines: Term[][];
  needsCooking: boolean;
}

/** Returns whether `tokenLines` name a product such as "stock cubes" and no flavour for it. */
function lacksFlavour(tokenLines: string[][]): boolean {
  const lines = parseTerms(tokenLines);
  const foodTerms = lines.flat().filter(isFoodTerm);
  return (
    lines.some(startsWithProductNoun) &&
    foodTerms.every(term => FLAVOURLESS_NAME_PATTERN.test(term.text))
  );
}

/** Returns whether `line` belongs to the name that ends `previousLines`. */
function continuesName(previousLines: string[][], line: string[]): boolean {
  const lastToken = previousLines.at(-1)?.at(-1);
  if (lastToken === undefined || lastToken === WEIGHT_TOKEN) {
    return false;
  }
  const hasSharedPhrase =
    parseTerms([...previousLines.slice(-1), line]).length === 1;
  return (
    hasSharedPhrase ||
    lastToken === 'and' ||
    LINK_TOKENS.has(lastToken) ||
    MEAT_FREE_TOKENS.has(lastToken) ||
    startsWithProductNoun(parseTerms([line])[0]) ||
    (previousLines.length <= MAX_NAME_LINE_COUNT && lacksFlavour(previousLines))
  );
}

/**
 * Returns the label of each package in `text`. A block is one package, unless it continues the
 * name in the previous block: recognizers start a new block wherever the type size changes.
 */
export function splitPackages(text: string): PackageLabel[] {
  const packages: { tokenLines: string[][]; needsCooking: boolean }[] = [];

  for (const { lines, needsCooking } of removeSmallPrint(text)) {
    const tokenLines = lines.map(tokenizeLine).filter(line => line.length > 0);
    const previousPackage = packages.at(-1);
    if (
      previousPackage &&
      tokenLines.length > 0 &&
      continuesName(previousPackage.tokenLines, tokenLines[0])
    ) {
      previousPackage.tokenLines.push(...tokenLines);
      previousPackage.needsCooking ||= needsCooking;
    } else {
      packages.push({ tokenLines, needsCooking });
    }
  }
  const labels = packages.map(({ tokenLines, needsCooking }) => ({
    lines: parseTerms(tokenLines),
    needsCooking,
  }));
  // A warning in a block of its own could belong to any of the packages.
  const hasUnattributedWarning = labels.some(
    label => label.needsCooking && !label.lines.flat().some(isFoodTerm),
  );
  return hasUnattributedWarning
    ? labels.map(label => ({ ...label, needsCooking: true }))
    : labels;
}
