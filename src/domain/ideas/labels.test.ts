import { buildIdea } from '../../../test/builders/ideas';
import {
  formatBasicAmount,
  formatBasicName,
  formatIdeaStyle,
  formatKcal,
} from './labels';

it.each([
  [0.5, 'tsp', '½ tsp'],
  [1.75, 'tsp', '1¾ tsp'],
  [2, 'tsp', '2 tsp'],
  [2.5, 'g', '2.5 g'],
  [1185, 'ml', '1,185 ml'],
])('formats %d %s as "%s"', (amount, unit, expectedText) => {
  expect(formatBasicAmount({ amount, unit })).toBe(expectedText);
});

it('names the seasoning by its label', () => {
  const idea = buildIdea();

  expect(idea.basics.map(basic => formatBasicName(basic, idea))).toEqual([
    'Oil',
    'Salt',
    'Italian herb seasoning',
  ]);
});

it('formats kcal with a thousands separator', () => {
  expect(formatKcal(1040)).toBe('≈ 1,040 kcal');
});

it.each([
  ['chinese', 'Chinese-inspired'],
  ['Gran’s', 'Gran’s'],
  ['constructor', 'constructor'],
])('formats the style %s as "%s"', (style, expectedText) => {
  expect(formatIdeaStyle(style)).toBe(expectedText);
});
