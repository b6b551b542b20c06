/** The first element of every query key. A write invalidates all queries of one scope. */
export const QUERY_SCOPES = {
  nights: 'nights',
  favourites: 'favourites',
  templates: 'templates',
  customStyles: 'customStyles',
  annualProduct: 'annualProduct',
} as const;

export type QueryScope = keyof typeof QUERY_SCOPES;

/** The `meta` of a query whose result is not on screen after a write, so the write does not wait for it. */
export const BACKGROUND_QUERY_META = { isBackground: true };
