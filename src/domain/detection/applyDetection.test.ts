import { buildItem } from '../../../test/builders/items';
import { EMPTY_SCAN_SESSION } from '../confirmation/types';
import { FOODS } from '../foods/catalog';
import { createItem } from '../foods/items';
import { applyDetection } from './applyDetection';

function buildPhoto(items) {
  return { id: 'photo', uri: 'file:///1.jpg', outcome: 'found', items };
}

it.each([
  [0.39, false],
  [0.4, true],
])('at confidence %d sets isChecked to %s', (confidence, isChecked) => {
  const photo = buildPhoto([{ ...buildItem('carrot'), confidence }]);

  const { session } = applyDetection(EMPTY_SCAN_SESSION, photo);

  expect(session.rows).toMatchObject([{ isChecked }]);
});

it('leaves a corrected row unchanged when its food is detected again', () => {
  const rows = [
    { id: 'row', item: buildItem('carrot', 3, 'cooked'), isChecked: true },
  ];

  const { session } = applyDetection(
    { ...EMPTY_SCAN_SESSION, rows },
    buildPhoto([buildItem('carrot')]),
  );

  expect(session.rows).toEqual(rows);
});

it('keeps the first 15 items and returns the rest', () => {
  const items = FOODS.slice(0, 17).map(food => createItem(food));

  const { session, droppedItems } = applyDetection(
    EMPTY_SCAN_SESSION,
    buildPhoto(items),
  );

  expect(session.rows).toHaveLength(15);
  expect(droppedItems).toEqual(items.slice(15));
});
