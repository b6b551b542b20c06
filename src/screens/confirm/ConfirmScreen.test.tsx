import { screen } from '@testing-library/react-native';
import { buildItem } from '../../../test/builders/items';
import {
  addFoods,
  openConfirm,
  renderConfirm,
} from '../../../test/ideaActions';
import { restartApp } from '../../../test/renderApp';
import { getRowLabels } from '../../../test/scanActions';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../test/userActions';
import { FOODS } from '../../domain/foods/catalog';
import { createItem } from '../../domain/foods/items';

function getFoodInput() {
  return screen.getByLabelText('Add a food');
}

describe('typed input', () => {
  beforeEach(() => renderConfirm());

  it('adds each matched food of a list', async () => {
    await addFoods('2 eggs, leftover rice and brocoli');

    expect(getRowLabels()).toEqual(['Rice', 'Eggs']);
  });

  it('keeps a misspelt food in the field', async () => {
    await addFoods('2 eggs, leftover rice and brocoli');

    expect(getFoodInput()).toHaveDisplayValue('brocoli');
  });

  it('applies the typed count to a chosen suggestion', async () => {
    await fillField('Add a food', '3 carots');
    await pressButton('Carrots');

    expect(screen.getByText('3 carrots')).toBeOnTheScreen();
  });

  it('merges a repeated food', async () => {
    await addFoods('2 eggs');
    await addFoods('an EGG');

    expect(screen.getByText('3 eggs')).toBeOnTheScreen();
  });

  it.each([
    ['25 eggs', 'Each food can have 1 to 20 pieces.'],
    ['0 eggs', 'Each food can have 1 to 20 pieces.'],
    ['???', 'Type the name of a food, like “2 eggs”.'],
    ['pasta mince', /put commas between foods/],
    ['olive oil', 'No need to add oil, salt or water'],
  ])('explains why "%s" is not added', async (text, expectedMessage) => {
    await addFoods(text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('names the limit for a 10,000-character paste', async () => {
    await addFoods('egg, '.repeat(2000));

    expect(screen.getByText(/up to 300 characters/)).toBeOnTheScreen();
  });

  it('adds an unknown food by category', async () => {
    await fillField('Add a food', 'oca');
    await pressButton('Add “oca” as your own food');
    await pressButton('Vegetable');

    expect(getRowLabels()).toEqual(['Oca']);
  });

  it('asks whether a custom sauce is vegetarian', async () => {
    await fillField('Add a food', 'zzaatar drizzle');
    await pressButton(/as your own food/);
    await pressButton('Sauce');

    expect(screen.getByText('Is it vegetarian?')).toBeOnTheScreen();
  });

  it('includes text left in the field when getting ideas', async () => {
    await addFoods('rice');
    await fillField('Add a food', '2 eggs');
    await pressButton('Get ideas');

    expect(screen.getAllByText('Uses both')).not.toHaveLength(0);
  });
});

describe('rows', () => {
  const items = [buildItem('egg', 2), buildItem('rice', 3, 'cooked')];

  it('restores a deleted row at its index on undo', async () => {
    await renderConfirm({ items });

    await pressButton('Delete Rice');
    await pressButton('Undo');

    expect(getRowLabels()).toEqual(['Eggs', 'Rice']);
  });

  it('restores a cleared list on undo', async () => {
    await renderConfirm({ items });

    await pressButton('Clear');
    await pressButton('Undo');

    expect(getRowLabels()).toEqual(['Eggs', 'Rice']);
  });

  it('persist across a restart', async () => {
    const services = await renderConfirm();
    await addFoods('2 eggs');

    await restartApp(services);
    await openConfirm();

    expect(getRowLabels()).toEqual(['Eggs']);
  });

  it('stay on screen when they cannot be persisted', async () => {
    const { keyValueStorage } = await renderConfirm();
    keyValueStorage.setItem.mockRejectedValue(new Error('disk is full'));

    await addFoods('2 eggs');

    expect(
      screen.getByText('We couldn’t save that for next time'),
    ).toBeOnTheScreen();
    expect(getRowLabels()).toEqual(['Eggs']);
  });

  it('are limited to 20 pieces each', async () => {
    await renderConfirm({ items: [buildItem('egg', 20)] });

    expect(screen.getByRole('button', { name: 'More Eggs' })).toBeDisabled();
  });

  it('re-render one at a time on a stepper tap', async () => {
    await renderConfirm({ items: [buildItem('egg', 2), buildItem('rice')] });
    const previousProps = screen.getAllByRole('checkbox').map(row => row.props);

    await pressButton('More Eggs');

    // A render gives an element a new props object.
    const renderedLabels = screen
      .getAllByRole('checkbox')
      .filter(row => !previousProps.includes(row.props))
      .map(row => row.props.accessibilityLabel);
    expect(renderedLabels).toEqual(['Eggs']);
  });

  it('are limited to 15, with a message', async () => {
    const vegetables = FOODS.filter(
      food => food.category === 'vegetable',
    ).slice(0, 15);
    await renderConfirm({ items: vegetables.map(food => createItem(food)) });

    await addFoods('ham');

    expect(screen.getByText(/up to 15 foods/)).toBeOnTheScreen();
  });
});

describe('changing a food', () => {
  beforeEach(async () => {
    await renderConfirm({ items: [buildItem('rice', 3, 'cooked')] });
    await pressButton('Change Rice');
    await fillField('What is it really?', 'chick');
    await pressButton('Chicken');
  });

  it('keeps the pieces', () => {
    expect(screen.getByText('3 breasts')).toBeOnTheScreen();
  });

  it('does not copy the cooked state to raw meat', () => {
    expect(screen.getByRole('radio', { name: 'Raw' })).toBeChecked();
  });
});

describe('Get ideas', () => {
  it('is disabled with only a sauce', async () => {
    await renderConfirm({ items: [buildItem('soy sauce')] });

    expect(screen.getByRole('button', { name: 'Get ideas' })).toBeDisabled();
  });

  it('displays a hint when the main food is unchecked', async () => {
    await renderConfirm({ items: [buildItem('egg')] });

    await pressControl('checkbox', 'Eggs');

    expect(screen.getByText('Tick the foods you have.')).toBeOnTheScreen();
  });

  it('saves the confirmed foods as recent item chips', async () => {
    await renderConfirm({ items: [buildItem('salmon', 2, 'cooked')] });
    await pressButton('Get ideas');
    await pressButton('Back');
    await pressButton('Clear');

    await pressButton('Cooked salmon');

    expect(screen.getByRole('radio', { name: 'Cooked' })).toBeChecked();
  });
});

it('adds a chip’s food once on a double tap', async () => {
  await renderConfirm();

  await pressButton('Eggs');
  await pressButton('Eggs');

  expect(screen.getByText('1 egg')).toBeOnTheScreen();
});
