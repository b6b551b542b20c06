import { isSoldInFlavours } from './flavours';
import {
  isFoodTerm,
  isQualifier,
  parseTerms,
  type Term,
  tokenizeLine,
} from './parseTerms';
import { removeSmallPrint, WEIGHT_TOKEN } from './removeSmallPrint';
import {
  DERIVATIVE_TOKENS,
  LINK_TOKENS,
  MEAT_FREE_TOKENS,
  NON_INGREDIENT_TOKENS,
} from './vocabulary';

export interface PackageLabel {
  lines: Term[][];
  needsCooking: boolean;
}

/** Returns whether `line` starts with a noun such as "soup" or "shampoo" that has no flavour before it. */
function startsWithProductNoun(line: string[]): boolean {
  const term = parseTerms([line])[0].find(
    candidate => isFoodTerm(candidate) || !isQualifier(candidate),
  );
  if (!term) {
    return false;
  }
  return term.food
    ? isSoldInFlavours(term.food) && !term.text.includes(' ')
    : DERIVATIVE_TOKENS.has(term.text) || NON_INGREDIENT_TOKENS.has(term.text);
}

function continuesName(previousLine: string[], line: string[]): boolean {
  const lastToken = previousLine[previousLine.length - 1];
  const hasSharedPhrase = parseTerms([previousLine, line]).length === 1;
  return (
    hasSharedPhrase ||
    lastToken === 'and' ||
    LINK_TOKENS.has(lastToken) ||
    MEAT_FREE_TOKENS.has(lastToken) ||
    (lastToken !== WEIGHT_TOKEN && startsWithProductNoun(line))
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
    const previousLine = previousPackage?.tokenLines.at(-1);
    const isContinuation =
      previousLine &&
      tokenLines.length > 0 &&
      continuesName(previousLine, tokenLines[0]);

    if (previousPackage && isContinuation) {
      previousPackage.tokenLines.push(...tokenLines);
      previousPackage.needsCooking ||= needsCooking;
    } else {
      packages.push({ tokenLines, needsCooking });
    }
  }
  return packages.map(({ tokenLines, needsCooking }) => ({
    lines: parseTerms(tokenLines),
    needsCooking,
  }));
}
