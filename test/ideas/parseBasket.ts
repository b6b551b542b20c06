import { FOOD_STATES, type ConfirmedItem } from '../../src/domain/foods/types';
import { buildItem } from '../builders/items';

/** Parses `2 chicken, 1 cooked rice`. A food without a state takes its usual one. */
export function parseBasket(text: string): ConfirmedItem[] {
  return text.split(', ').map(entry => {
    const [pieces, ...words] = entry.split(' ');
    const state = FOOD_STATES.find(name => name === words[0]);
    return buildItem(
      words.slice(state ? 1 : 0).join(' '),
      Number(pieces),
      state,
    );
  });
}
