import { createWordSet } from '../createWordSet';
import { findFood } from '../foods/findFood';
import type { FoodRef } from '../foods/types';
import type { Labeler } from './types';

/**
 * The labels that name an ingredient, in snake case. Other labels match the catalog but mean an
 * animal or an object: `chicken`, `turkey`, `duck`, `fish`, `rocket`.
 */
export const FOOD_LABELS: Record<Labeler, Set<string>> = {
  object_labeler: createWordSet(`
    apple artichoke asparagus bagel banana bell_pepper bread broccoli cabbage
    cantaloupe carrot cheese common_fig croissant cucumber egg french_fries grape
    grapefruit guacamole lemon mango mushroom orange pasta peach pear pineapple
    pizza pomegranate potato pumpkin radish salad shrimp squash strawberry tomato
    watermelon zucchini
  `),
  apple_vision: createWordSet(`
    artichoke arugula asparagus beet bell_pepper broccoli carrot cauliflower
    celery corn cucumber daikon edamame eggplant garlic green_beans habanero
    jalapeno kohlrabi leek lettuce mushroom onion pea pepper_veggie potato pumpkin
    radish rhubarb spinach taro tomato zucchini
    apple apricot avocado banana blackberry blueberry cantaloupe cherry coconut
    cranberry fig grape grapefruit guava honeydew kiwi lemon lime lychee mandarine
    mango melon nectarine oranges papaya passionfruit peach pear pineapple plum
    pomegranate raspberry strawberry watermelon
    bacon beef fried_chicken grilled_chicken ham pepperoni salami sausage
    spareribs steak anchovy clam crab lobster mackerel mussel oyster salmon
    sardine scallop seabass snapper swordfish trout tuna
    bean bread white_bread naan pita tortilla oatmeal pasta spaghetti quinoa rice
    butter cheese egg yolk yogurt
    almond cashew chestnut macadamia peanut pecan pistachio sesame sunflower_seeds
    chives cilantro dill lemongrass rosemary turmeric wasabi mustard honey
  `),
};

/** Catalog names for the labels that are not one themselves. */
const FOOD_NAMES: Record<string, string | undefined> = {
  common_fig: 'fig',
  grilled_chicken: 'roast chicken',
  mandarine: 'satsuma',
  pepper_veggie: 'bell pepper',
  yolk: 'egg',
};

export function findLabelFood(
  labeler: Labeler,
  labelText: string,
): FoodRef | undefined {
  const label = labelText.toLowerCase().replaceAll(' ', '_');
  return FOOD_LABELS[labeler].has(label)
    ? findFood(FOOD_NAMES[label] ?? label)
    : undefined;
}
