import type { EmojiName } from './emoji';

/**
 * Icons with the words that suggest them, in lower case and without accents. The first match
 * wins, so dishes come before their ingredients: "Chicken curry" is a curry.
 */
export const MEAL_KEYWORDS: [icon: EmojiName, keywords: string][] = [
  ['pizza', 'pizza, calzone, margherita'],
  ['hamburger', 'burger, hamburger, cheeseburger, beefburger, slider'],
  ['hot-dog', 'hot dog, hotdog, frankfurter, bratwurst'],
  ['taco', 'taco, quesadilla, nacho, tostada'],
  ['burrito', 'burrito, fajita, enchilada, wrap, chimichanga'],
  ['pie', 'pie, quiche, tart, pasty, wellington'],
  [
    'sandwich',
    'sandwich, toastie, panini, butty, sarnie, blt, croque, grilled cheese',
  ],
  ['sushi', 'sushi, sashimi, maki, poke'],
  [
    'steaming-bowl',
    'noodle, ramen, pho, laksa, udon, soba, chow mein, pad thai',
  ],
  [
    'pot-of-food',
    'soup, stew, casserole, hotpot, hot pot, broth, chowder, minestrone, goulash, tagine, con carne, bourguignon, stroganoff, ratatouille, cassoulet, gumbo',
  ],
  [
    'curry-rice',
    'curry, korma, tikka, masala, jalfrezi, madras, balti, bhuna, vindaloo, rogan josh, dal, dhal, dahl, daal, katsu, rendang, saag, butter chicken',
  ],
  ['green-salad', 'salad, salade, slaw, coleslaw, nicoise, tabbouleh'],
  [
    'spaghetti',
    'pasta, spaghetti, spag bol, bolognese, carbonara, lasagne, lasagna, macaroni, mac and cheese, mac n cheese, penne, linguine, tagliatelle, rigatoni, fusilli, ravioli, tortellini, cannelloni, gnocchi, orzo, ragu, meatball',
  ],
  [
    'shallow-pan-of-food',
    'paella, risotto, stir fry, stir fried, stirfry, jambalaya, hash, traybake, tray bake',
  ],
  [
    'stuffed-flatbread',
    'kebab, shawarma, gyro, doner, souvlaki, pitta, pita, kofta',
  ],
  ['falafel', 'falafel'],
  ['dumpling', 'dumpling, gyoza, dim sum, pierogi, wonton, bao, empanada'],
  ['pancakes', 'pancake, crepe'],
  ['waffle', 'waffle'],
  ['fondue', 'fondue, raclette'],
  ['cooked-rice', 'fried rice, biryani, pilaf, pilau, kedgeree, jollof'],
  ['potato', 'jacket, baked potato'],
  [
    'cooking',
    'omelette, omelet, frittata, shakshuka, fry up, full english, breakfast',
  ],
  ['french-fries', 'fish and chip, fish n chip, chippy'],
  [
    'fish',
    'fish, fishcake, salmon, cod, haddock, tuna, mackerel, trout, sardine, sea bass',
  ],
  ['fried-shrimp', 'prawn, shrimp, scampi, tempura, seafood'],
  ['poultry-leg', 'chicken, turkey, duck, wing, drumstick'],
  ['cut-of-meat', 'steak, beef, pork, lamb, chop, gammon, venison'],
  ['bacon', 'bacon'],
  ['hot-dog', 'sausage, banger'],
  ['cooking', 'egg'],
  ['bread', 'toast, bread, bruschetta, rarebit'],
  ['french-fries', 'chip, fry'],
  ['cooked-rice', 'rice'],
  ['potato', 'potato, mash, spud'],
  ['broccoli', 'broccoli, vegetable, veg'],
  ['meat-on-bone', 'roast, rib, barbecue, bbq'],
  ['hot-pepper', 'chilli, chili'],
  ['beans', 'bean'],
  ['cheese-wedge', 'cheese'],
  ['takeout-box', 'takeaway, take away, takeout, leftover, chinese'],
  ['curry-rice', 'indian, thai'],
  ['taco', 'mexican'],
];
