import pluralize from 'pluralize';
import { normalizeText } from '../normalizeText';

/** Spelling variants, and plurals that `pluralize` singularizes incorrectly, by canonical token. */
const TOKEN_VARIANTS: Record<string, string[]> = {
  and: ['n'],
  barbecue: ['bbq', 'barbeque', 'barbecued'],
  chilli: [
    'chili',
    'chile',
    'chilly',
    'chilies',
    'chillies',
    'chilis',
    'chillis',
  ],
  dal: ['dhal', 'daal', 'dahl'],
  dried: ['dry'],
  fillet: ['filet'],
  pitta: ['pita'],
  quiche: ['quiches'],
  roast: ['roasted'],
  tinned: ['tin', 'can', 'canned'],
  vegetable: ['veg', 'veggie', 'veggies'],
  vegetarian: ['meatless'],
  yoghurt: ['yogurt', 'yogourt'],
};

const CANONICAL_TOKENS = new Map(
  Object.entries(TOKEN_VARIANTS).flatMap(([token, variants]) =>
    variants.map(variant => [variant, token] as const),
  ),
);

/** Returns the words of `text` in lower case, without accents or punctuation. */
export function splitWords(text: string): string[] {
  return (
    normalizeText(text)
      .replace(/'/g, '')
      .replace(/&/g, ' and ')
      .match(/[a-z0-9]+/g) ?? []
  );
}

function convertToToken(word: string): string {
  // Without the suffix check, `pluralize` applies Latin rules to words such as "chapati".
  const singular = word.endsWith('s') ? pluralize.singular(word) : word;
  return (
    CANONICAL_TOKENS.get(word) ?? CANONICAL_TOKENS.get(singular) ?? singular
  );
}

/** Returns the words of `text` as singular tokens in canonical spelling. */
export function tokenize(text: string): string[] {
  const rewrittenText = text
    .replace(/\b(meat[\s-]*free|plant[\s-]*based)\b/gi, 'vegetarian')
    .replace(/\bleft[\s-]+over/gi, 'leftover')
    // "Pork roast" is a cut of meat, whereas "roast pork" has been cooked.
    .replace(/([a-z]\s+)roasts?\b(?!\s+[a-z]{3})/gi, '$1joint')
    // Only the plural distinguishes "leftover chillies" from the dish "leftover chilli".
    .replace(/\bleftover\s+(?=chil+[ie]+s\b)/gi, '');
  return splitWords(rewrittenText).map(convertToToken);
}
