import {
  isFoodTerm,
  parseTerms,
  startsWithProductNoun,
  type Term,
  tokenizeLine,
} from './parseTerms';
import {
  removeSmallPrint,
  type TextBlock,
  WEIGHT_TOKEN,
} from './removeSmallPrint';
import {
  FLAVOURLESS_NAME_PATTERN,
  LINK_TOKENS,
  MEAT_FREE_TOKENS,
} from './vocabulary';

const MAX_NAME_LINE_COUNT = 3;

export interface PackageLabel extends Omit<TextBlock, 'lines'> {
  lines: Term[][];
}

interface TokenizedBlock extends Omit<TextBlock, 'lines'> {
  tokenLines: string[][];
}

/** Returns whether `tokenLines` name a product such as "stock cubes" and no flavour for it. */
function isFlavourMissing(tokenLines: string[][]): boolean {
  const lines = parseTerms(tokenLines);
  const foodTerms = lines.flat().filter(isFoodTerm);
  return (
    lines.some(startsWithProductNoun) &&
    foodTerms.every(term => FLAVOURLESS_NAME_PATTERN.test(term.text))
  );
}

/** Returns whether `line` belongs to the name that ends `previousLines`. */
function isNameContinuation(
  previousLines: string[][],
  line: string[],
): boolean {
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
    (previousLines.length <= MAX_NAME_LINE_COUNT &&
      isFlavourMissing(previousLines))
  );
}

/** Joins each block that continues a name: recognizers start a new block wherever the type size changes. */
function mergeBlocks(blocks: TextBlock[]): PackageLabel[] {
  const mergedBlocks: TokenizedBlock[] = [];
  for (const { lines, isCookingRequired, isPrecooked } of blocks) {
    const tokenLines = lines.map(tokenizeLine).filter(line => line.length > 0);
    const previousBlock = mergedBlocks.at(-1);
    if (
      previousBlock &&
      tokenLines.length > 0 &&
      isNameContinuation(previousBlock.tokenLines, tokenLines[0])
    ) {
      previousBlock.tokenLines.push(...tokenLines);
      previousBlock.isCookingRequired ||= isCookingRequired;
      previousBlock.isPrecooked ||= isPrecooked;
    } else {
      mergedBlocks.push({ tokenLines, isCookingRequired, isPrecooked });
    }
  }
  return mergedBlocks.map(({ tokenLines, ...flags }) => ({
    ...flags,
    lines: parseTerms(tokenLines),
  }));
}

function hasFoodTerm(label: PackageLabel): boolean {
  return label.lines.flat().some(isFoodTerm);
}

/** Returns whether the first of `labels` is precooked, by its own text or by text before the next food. */
function hasPrecookedSign([label, ...laterLabels]: PackageLabel[]): boolean {
  const nextLabel = laterLabels.find(
    candidate => candidate.isPrecooked || hasFoodTerm(candidate),
  );
  return (
    label.isPrecooked || (nextLabel !== undefined && !hasFoodTerm(nextLabel))
  );
}

/** Returns the label of each package in `text`. */
export function splitPackages(text: string): PackageLabel[] {
  const labels = mergeBlocks(removeSmallPrint(text));
  // A warning in a block of its own could belong to any of the packages.
  const hasUnattributedWarning = labels.some(
    label => label.isCookingRequired && !hasFoodTerm(label),
  );
  return labels.map((label, index) => ({
    lines: label.lines,
    isCookingRequired: label.isCookingRequired || hasUnattributedWarning,
    isPrecooked: hasPrecookedSign(labels.slice(index)),
  }));
}
