import { FOODS } from '../../domain/foods/catalog';
import { isEmojiName } from './emoji';
import EMOJI_BODIES from './emojiBodies.json';

describe('the output of npm run generate:icons', () => {
  it('includes every catalog icon', () => {
    const catalogIcons = FOODS.flatMap(food => food.appearance.icon ?? []);

    expect(catalogIcons.filter(name => !isEmojiName(name))).toEqual([]);
  });

  it('is smaller than 200 kB', () => {
    expect(JSON.stringify(EMOJI_BODIES).length).toBeLessThan(200_000);
  });
});
