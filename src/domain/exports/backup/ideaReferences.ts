import type { Tables } from './types';

/** Returns the id of each idea that a night, a template or a favourite refers to. */
export function collectIdeaIds({
  nights,
  templates,
  favourites,
}: Tables): Set<string> {
  const plans = [...nights, ...templates.flatMap(template => template.nights)];
  const ideaIds = [
    ...plans.flatMap(plan => [plan.ideaId, plan.backupIdeaId]),
    ...favourites.map(favourite => favourite.ideaId),
  ];
  return new Set(ideaIds.filter(ideaId => ideaId !== null));
}
