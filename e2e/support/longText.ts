export const LONGEST_MEAL_NAME =
  'Slow-roasted Mediterranean vegetables with halloumi, couscous and lemon dressing';

export const LONGEST_NOTES =
  'Take the halloumi out of the freezer the night before. Use the soft peppers first, keep a portion aside for Wednesday’s lunch box, and leave the chilli out of the small dish because Grandma is coming.';
