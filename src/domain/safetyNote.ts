export const SAFETY_NOTE =
  'We can’t judge freshness, allergens, cross-contamination, storage history or safe cooking temperatures.';
