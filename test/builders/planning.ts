import { createEmptyNight } from '../../src/domain/planning/nights';
import type {
  Favourite,
  Night,
  Template,
} from '../../src/domain/planning/types';

/** A Tuesday, and the date on which `renderApp` starts by default. */
export const TODAY = '2027-01-12';

/** Builds a night whose status defaults to `meal` if it has a `mealName`. */
export function buildNight(overrides: Partial<Night> = {}): Night {
  return {
    ...createEmptyNight(TODAY),
    status: overrides.mealName ? 'meal' : 'empty',
    ...overrides,
  };
}

export function buildFavourite(
  name: string,
  overrides: Partial<Favourite> = {},
): Favourite {
  return {
    id: `favourite-${name}`,
    name,
    ideaId: null,
    createdAt: '2027-01-01T12:00:00.000Z',
    ...overrides,
  };
}

export function buildTemplate(
  name: string,
  overrides: Partial<Template> = {},
): Template {
  return { id: `template-${name}`, name, nights: [], ...overrides };
}
