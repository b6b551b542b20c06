export const SAFETY_NOTE =
  'We can’t judge freshness, allergens, cross-contamination, storage history or safe cooking temperatures.';

export const THAWING_NOTE = 'Times are for thawed food.';
