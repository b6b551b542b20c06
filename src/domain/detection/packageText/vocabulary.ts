import { createWordSet } from '../../createWordSet';

// Every entry is a token as `tokenize` returns it: singular, lower case and in canonical spelling.

/** Origins, grades, cuts and retailers. Like the catalog's descriptors, they leave a food the same food. */
export const NEUTRAL_TOKENS = createWordSet(`
  british english scottish welsh irish italian spanish french greek cypriot dutch
  danish norwegian atlantic alaskan pacific uk
  finest best premium quality select selected choice essential everyday value
  classic original traditional authentic deluxe luxury special specially family
  farm farmhouse farmed outdoor bred reared barn cage caged grass fed responsibly
  sourced caught wonky loose mixed size sized grade class new young tender juicy
  crunchy crispy creamy smooth rich tasty delicious vintage aged matured strong
  easy quick cook cooking grown produced made one recipe style wafer chunky very super
  joint loin breast flake tip heart tail segment baton medallion escalope
  x pk ct count dozen net wt weight approx each e multipack twin tray
  tesco sainsbury asda morrison waitrose aldi lidl iceland ocado
`);

/** Tokens that end a product's name. What follows is an accompaniment, a use or an origin. */
export const LINK_TOKENS = createWordSet('with in for from by on without no');

/** Tokens that make a line a sentence or a slogan instead of a name. */
export const SENTENCE_TOKENS = createWordSet(`
  is are was were be been has have had will would should we you your they their
  he she his her it this that these those to at as or but if when than then into
  add use love like taste say said eat buy get make made not
`);

/** Products that are named after a food without being that food. */
export const NON_INGREDIENT_TOKENS = createWordSet(`
  biscuit cookie shortbread brownie flapjack cheesecake cupcake doughnut donut
  scone tart strudel pudding dessert mousse trifle sorbet gelato lolly jelly candy
  fudge toffee gum pastille lozenge sherbet bar cereal cornflake granola muesli
  krispy snack popcorn pretzel pringle scratching jerky sandwich
  drink smoothie milkshake shake cordial lemonade cola soda tonic tea teabag coffee
  latte gin vodka liqueur
  shampoo conditioner soap handwash shower bath lotion moisturiser moisturizer
  balm scrub gel body hair lip toothpaste mouthwash deodorant perfume fragrance
  scent scented candle freshener detergent washing dishwasher laundry bleach
  cleaner disinfectant polish wipe spray tablet capsule supplement paint
  dog cat puppy kitten pet whiska felix pedigree purina
  cooker maker slicer grater knife timer cookbook magazine iphone ipad macbook
  walker haribo cadbury fanta tango ribena robinson tropicana lucozade muller fairy radox
  alpro oatly
`);

/** Catalog foods whose packages mostly name a flavour, and that are treated like NON_INGREDIENT_TOKENS. */
export const SNACK_FOOD_KEYS = createWordSet(
  'crisp cracker cake ice_cream chocolate',
);

/** Catalog names that, printed alone, are more often a place, an aisle or another word. */
export const AMBIGUOUS_NAMES = createWordSet(`
  bay bass sole wing rib champ chuck ranch sake mace jerk savoy brussel madra
  bologna dijon fruit vegetable green herb spice seed nut seafood fish toast curd
  aam alu avo gur pav rai sev til
`);

/** Tokens that turn the food before them into a flavour or a source, even from the next line. */
export const DERIVATIVE_TOKENS = createWordSet(`
  flavour flavoured flavor flavored flavouring sauce paste puree powder granule
  seasoning rub marinade mix kit base oil juice extract essence syrup spread dip
  pate filler filling conserve preserve compote alternative substitute bake
`);

/** Catalog names that are incomplete without a flavour, which is often on another line. */
export const FLAVOURLESS_NAME_PATTERN =
  /^((stock|bouillon)( cube| pot)?|oxo|broth|soup|gravy( granule)?|pie|instant noodle|yoghurt|jam|(potato )?crisp|(pasta|curry|stir fry) (sauce|paste|bake))$/;

/** Names that end in a food and are a different product. */
export const IMITATION_PATTERN =
  /\b((easter|creme|kinder|scotch|mini) egg|(hand|face|foot|eye|sun|day|night|shaving|irish) cream|(toilet|kitchen|swiss|fig) roll|(food|cling|gift|plastic) wrap|mince pie|shea butter|glace cherry|(ginger|root) (beer|ale)|ginger nut|corn flake|dr pepper|potato chip|(egg|butter) cup)\b/;

/** Tokens that mark a package as meat-free, whatever meat it names. */
export const MEAT_FREE_TOKENS = createWordSet(`
  vegetarian quorn plant mccartney beyond isnt
`);

/** Words that are one letter from a food's name and are not misreadings of it. */
export const ORDINARY_WORDS = createWordSet(`
  bandana burner buttered created curried dipping dropping dumping foam funnel
  mallet miller pantry picked preserve racket rocker snapped spout squashed
  staffing sultan yarn
`);
