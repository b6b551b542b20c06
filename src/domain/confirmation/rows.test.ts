import { buildItem } from '../../../test/builders/items';
import { FOODS } from '../foods/catalog';
import { createItem } from '../foods/items';
import { editRow, insertRow } from './rows';

function buildRow(item, isChecked = true) {
  return { id: `${item.foodKey}-${item.state}`, item, isChecked };
}

const FULL_ROWS = FOODS.slice(0, 15).map(food => buildRow(createItem(food)));

describe('insertRow', () => {
  it('sums the pieces of the same food in the same state', () => {
    const { rows } = insertRow(
      [buildRow(buildItem('egg', 2))],
      buildRow(buildItem('egg', 3)),
    );

    expect(rows.map(row => row.item.pieces)).toEqual([5]);
  });

  it('keeps separate rows for the same food in different states', () => {
    const { rows } = insertRow(
      [buildRow(buildItem('egg', 2, 'raw'))],
      buildRow(buildItem('egg', 1, 'cooked')),
    );

    expect(rows.map(row => row.item.state)).toEqual(['cooked', 'raw']);
  });

  it('replaces the pieces of an unchecked row', () => {
    const { rows } = insertRow(
      [buildRow(buildItem('egg', 1), false)],
      buildRow(buildItem('egg', 3)),
    );

    expect(rows).toEqual([buildRow(buildItem('egg', 3))]);
  });

  it('rejects a merge above 20 pieces', () => {
    const result = insertRow(
      [buildRow(buildItem('egg', 15))],
      buildRow(buildItem('egg', 6)),
    );

    expect(result).toEqual({ exceededLimit: 'pieces' });
  });

  it('rejects a sixteenth row', () => {
    expect(insertRow(FULL_ROWS, buildRow(createItem(FOODS[15])))).toEqual({
      exceededLimit: 'item_count',
    });
  });

  it('merges into a full list', () => {
    expect(insertRow(FULL_ROWS, FULL_ROWS[0]).rows[0].item.pieces).toBe(2);
  });
});

describe('editRow', () => {
  it('checks the row', () => {
    const row = buildRow(buildItem('lemon'), false);

    expect(
      editRow([row], row.id, buildItem('lemon', 2)).rows[0].isChecked,
    ).toBe(true);
  });

  it('keeps the index of the row', () => {
    const { rows } = editRow(FULL_ROWS, FULL_ROWS[7].id, {
      ...FULL_ROWS[7].item,
      pieces: 4,
    });

    expect(rows[7].item.pieces).toBe(4);
  });

  it('merges a row that becomes equal to another', () => {
    const rawRow = buildRow(buildItem('egg', 2, 'raw'));
    const cookedRow = buildRow(buildItem('egg', 1, 'cooked'));

    const { rows } = editRow(
      [rawRow, cookedRow],
      rawRow.id,
      buildItem('egg', 2, 'cooked'),
    );

    expect(rows).toEqual([buildRow(buildItem('egg', 3, 'cooked'))]);
  });
});
