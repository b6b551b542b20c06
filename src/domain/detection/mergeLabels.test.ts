import { MIN_CHECKED_CONFIDENCE } from '../confirmation/types';
import { findLabelFood, FOOD_LABELS } from './findLabelFood';
import { mergeLabels } from './mergeLabels';

/** Each argument maps one region's labels to their scores. The first is the whole photo. */
function getConfidences(...regions) {
  const labelsByRegion = regions.map(region =>
    Object.entries(region).map(([text, confidence]) => ({ text, confidence })),
  );
  const items = mergeLabels('object_labeler', labelsByRegion);
  return Object.fromEntries(items.map(item => [item.foodKey, item.confidence]));
}

it.each(['object_labeler', 'apple_vision'])(
  'has a catalog food for every allowed %s label',
  labeler => {
    const unmatchedLabels = [...FOOD_LABELS[labeler]].filter(
      label => !findLabelFood(labeler, label),
    );

    expect(unmatchedLabels).toEqual([]);
  },
);

it('ignores labels that mean an animal or an object', () => {
  const labels = { Chicken: 0.9, Rocket: 0.9, Plate: 0.9 };

  expect(getConfidences(labels, labels)).toEqual({});
});

it('assigns high confidence to a food in two tiles', () => {
  const { carrot } = getConfidences({}, { Carrot: 0.9 }, { Carrot: 0.7 });

  expect(carrot).toBeGreaterThanOrEqual(MIN_CHECKED_CONFIDENCE);
});

it('assigns low confidence to a food in only one tile', () => {
  const { carrot } = getConfidences({}, { Carrot: 0.99 }, {});

  expect(carrot).toBeLessThan(MIN_CHECKED_CONFIDENCE);
});

it('omits a food with one weak label', () => {
  expect(getConfidences({}, { Carrot: 0.15 }, {})).toEqual({});
});

it('assigns low confidence to other foods in the tiles of a close-up', () => {
  const { egg } = getConfidences({ Lemon: 0.8 }, { Egg: 0.9 }, { Egg: 0.9 });

  expect(egg).toBeLessThan(MIN_CHECKED_CONFIDENCE);
});

describe('a label with frequent false positives', () => {
  const labels = { Mushroom: 0.95 };

  it('has low confidence when only tiles have it', () => {
    expect(getConfidences({}, labels, labels).mushroom).toBeLessThan(
      MIN_CHECKED_CONFIDENCE,
    );
  });

  it('keeps its confidence when the whole photo has it', () => {
    expect(getConfidences(labels, labels).mushroom).toBe(0.95);
  });
});
