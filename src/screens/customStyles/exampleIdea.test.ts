import { COOKING_METHODS } from '../../domain/foods/types';
import { generateExampleIdea } from './exampleIdea';

it.each(COOKING_METHODS)('gives a vegetarian example for %s', method => {
  expect(generateExampleIdea({ seasonings: ['cumin'], method })).toMatchObject({
    method,
    vegetarian: true,
  });
});
