/** Writes the Fluent Emoji Flat icons (Microsoft, MIT licence) that the app uses to OUTPUT_PATH. */
import { writeFileSync } from 'node:fs';
import { icons as iconSet } from '@iconify-json/fluent-emoji-flat';
import { MEAL_KEYWORDS } from '../src/components/illustration/mealKeywords';
import { FOODS } from '../src/domain/foods/catalog';

const OUTPUT_PATH = 'src/components/illustration/emojiBodies.json';

const SCREEN_ICONS = [
  'basket',
  'bookmark-tabs',
  'broccoli',
  'camera',
  'canned-food',
  'carrot',
  'clinking-glasses',
  'cooking',
  'crescent-moon',
  'egg',
  'herb',
  'hot-pepper',
  'hourglass-not-done',
  'locked',
  'magnifying-glass-tilted-left',
  'party-popper',
  'red-heart',
  'shallow-pan-of-food',
  'speech-balloon',
  'spiral-calendar',
  'takeout-box',
  'tomato',
];

function getIconBody(name: string): string {
  if (!(name in iconSet.icons)) {
    throw new RangeError(`Fluent Emoji Flat has no icon named "${name}"`);
  }
  // The root element supplies the fill of this group.
  return iconSet.icons[name].body.replace(/^<g fill="none">(.*)<\/g>$/, '$1');
}

const iconNames = [
  ...SCREEN_ICONS,
  ...MEAL_KEYWORDS.map(([icon]) => icon),
  ...FOODS.flatMap(food => food.appearance.icon ?? []),
].sort();
const iconBodies = Object.fromEntries(
  iconNames.map(name => [name, getIconBody(name)]),
);

writeFileSync(OUTPUT_PATH, `${JSON.stringify(iconBodies, null, 2)}\n`);
