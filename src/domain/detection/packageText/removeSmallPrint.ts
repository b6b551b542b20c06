import { removePackageClaims } from '../../foods/descriptors';

/** Starts text that runs to the end of its block. */
const SECTION_PATTERN =
  /\b([il1]ngred[il1]ents?|allerg\w*|contains?|may contain|traces of|nutrition\w*\b(?! yeast)|typical values|serving suggestions?|serve (with|on|over)|why not|just add|you(.ll| will) need|try (it|our|with)|also (try|available)|recipe( ideas?|:)|(cooking )?instructions|directions|(made|produced|packed) in a)\b/i;
/** A section's heading with nothing after it, so that its text is the next block. */
const BARE_HEADING_PATTERN =
  /(\b(ingredients|allergy advice|allergens|contains?)|:)\s*$/i;
const UNFINISHED_PATTERN = /([,(&]|\b(and|with|of|or))\s*$/i;

const NEEDS_COOKING_PATTERN =
  /\b(((must|should|(needs? )?to)\s+be|be|until|once|when|is|not)\s+(\w+ly\s+)?cooked|cook\s+(thoroughly|before|from\s+\w+)|par(t|tly|tially)?[\s-]*(cooked|baked|boiled)|requires\s+cooking|cooking\s+instructions|ready\s+to\s+(cook|roast|bake)|oven[\s-]+ready|roast[\s-]+in[\s-]+(the[\s-]+)?bag)\b/gi;

const PRECOOKED_PATTERN =
  /\b(tin(ned)?|canned|(?<!resealable\s)pouch|drained\s+w(eigh)?t|ready\s+to\s+(eat|serve))\b|\d ?g\W+drained\b|^in\s+(\w+\s+)?(water|brine)\b/im;

/** Each match is text that names no product. */
const NOISE_PATTERNS = [
  // Storage, dates, origins and claims, to the end of the line
  /\b(keep|store|once opened|use by|best before|sell by|display until|expiry|exp|(pack|packed|packing|production) date|(produce|product) of|origin|cooked weight|source of|(great|delicious|best) (roasted|grilled|baked|fried|steamed|cooked|mashed)$)\b.*/gim,
  // Claims within a name
  /\bready\s+to\s+(eat|use|serve)\b|\btaste the difference\b|\bcorn[ -]fed\b|\bno added \w+|\b(egg|nut|wheat|milk|soya?|cage)[ -]free\b(?![\s-]+range)/gi,
  // Suggestions and claims whose subject may be on the next line
  /\b((not )?suitable for|free from|high in|(perfect|ideal|great|delicious|good) (for|with|in|on|as))\s+.*/gi,
  // Adjectives that would be taken for a snack
  /\b(crisp|snack[ -]sized?)\b/gi,
  // Rows of a nutrition table, and a date field
  /^[^\w\n]*(energy|saturates|sugars|of which|(sugar|fat|protein|fibre)\W+\d{1,2}(\.\d+)? ?g|date)\b.*/gim,
  // A list of three or more
  /^.*,.*,.*$/gm,
  // Numbers that are not a count
  /\b(class|serves|size|grade|no\.?|strength|omega)[ -]?\d+(-\d+)?|\b\d+ of (your )?5.*|\b\d+ for\b.*/gi,
  /[£$€] ?\d[\d.]*|\b\d+([./:]\d+){2}|\b\d+ (jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)\b/gi,
  /\b\d+[ -]?(p|kcal|kj|cal\w*|min\w*|hours?|days?|months?|servings?|portions?|inch|cm)\b/gi,
];

const WEIGHT_PATTERN =
  /\b(\d+ ?x ?)?\d+([.,]\d+)? ?(k?g|grams?|[mc]?l|litres?|liters?|(fl )?oz|lbs?|pints?)e?\b/gi;

/** Replaces each weight or volume in the returned blocks. */
export const WEIGHT_TOKEN = 'netweight';

export interface TextBlock {
  lines: string[];
  /** Whether the block, including its small print, says that the product has to be cooked. */
  isCookingRequired: boolean;
  /** Whether the block has a sign of a tin or a pouch, such as a drained weight. */
  isPrecooked: boolean;
}

function cleanLines(text: string): string[] {
  const nameText = NOISE_PATTERNS.reduce(
    (remainingText, pattern) => remainingText.replace(pattern, ' '),
    text.replace(NEEDS_COOKING_PATTERN, '\n'),
  );
  return removePackageClaims(nameText)
    .replace(WEIGHT_PATTERN, ` ${WEIGHT_TOKEN} `)
    .split('\n');
}

/** Splits `text` into blocks, without ingredient lists, advice, claims, prices or dates. */
export function removeSmallPrint(text: string): TextBlock[] {
  let isSectionOpen = false;

  return text.split(/\n\s*\n/).map(blockText => {
    const sectionIndex = isSectionOpen ? 0 : blockText.search(SECTION_PATTERN);
    const hasSection = sectionIndex !== -1;
    isSectionOpen =
      hasSection &&
      (BARE_HEADING_PATTERN.test(blockText) ||
        UNFINISHED_PATTERN.test(blockText));
    return {
      lines: cleanLines(
        hasSection ? blockText.slice(0, sectionIndex) : blockText,
      ),
      isCookingRequired: blockText.search(NEEDS_COOKING_PATTERN) !== -1,
      isPrecooked: PRECOOKED_PATTERN.test(blockText),
    };
  });
}
