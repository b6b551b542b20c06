import { screen } from '@testing-library/react-native';
import { buildItem } from '../../../test/builders/items';
import { restartApp } from '../../../test/renderApp';
import { getRowLabels, renderScan } from '../../../test/scanActions';
import { openTab, pressButton } from '../../../test/userActions';

it('checks only the rows with high confidence', async () => {
  const { detector } = await renderScan();
  detector.scene.labels = { Carrot: 0.9, Lemon: 0.45 };

  await pressButton('Take photo');

  expect(screen.getByRole('checkbox', { name: 'Carrots' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Lemons' })).not.toBeChecked();
});

it('keeps the current list for "Type it in"', async () => {
  await renderScan({ items: [buildItem('rice')] });

  await pressButton('Type it in');

  expect(getRowLabels()).toEqual(['Rice']);
});

it('offers to continue an unfinished scan after a restart', async () => {
  const services = await renderScan();
  await pressButton('Take photo');

  await restartApp(services);
  await openTab('Scan');
  await pressButton(/Continue your list/);

  expect(getRowLabels()).toEqual(['Carrots', 'Broccoli', 'Eggs']);
});

describe('a new photo', () => {
  it('replaces the unfinished list', async () => {
    await renderScan({ items: [buildItem('rice')] });

    await pressButton('Take photo');

    expect(getRowLabels()).toEqual(['Carrots', 'Broccoli', 'Eggs']);
  });

  it('keeps the unfinished list if no food is found', async () => {
    const { detector } = await renderScan({ items: [buildItem('rice')] });
    detector.scene.labels = {};

    await pressButton('Take photo');

    expect(getRowLabels()).toEqual(['Rice']);
  });

  it('can be undone', async () => {
    await renderScan({ items: [buildItem('rice')] });
    await pressButton('Take photo');

    await pressButton('Undo');

    expect(getRowLabels()).toEqual(['Rice']);
  });
});

describe('"Add another photo"', () => {
  async function startSecondPhoto(firstPhotoText = '') {
    const { detector } = await renderScan();
    detector.scene.text = firstPhotoText;
    await pressButton('Take photo');
    await pressButton('Add another photo');
    return detector.scene;
  }

  it('indicates that the photo appends to the list', async () => {
    await startSecondPhoto();

    expect(screen.getByText('Adding to your list')).toBeOnTheScreen();
  });

  it('adds the foods of each further photo', async () => {
    const scene = await startSecondPhoto();
    scene.labels = { Tomato: 0.9 };
    await pressButton('Take photo');

    await pressButton('Add another photo');
    scene.labels = { Potato: 0.9 };
    await pressButton('Take photo');

    expect(getRowLabels()).toEqual([
      'Potatoes',
      'Tomatoes',
      'Carrots',
      'Broccoli',
      'Eggs',
    ]);
  });

  it('displays a message when every food is already listed', async () => {
    await startSecondPhoto();

    await pressButton('Take photo');

    expect(screen.getByText('Nothing new in that photo')).toBeOnTheScreen();
  });

  it('names the foods that exceed the item limit', async () => {
    const twelveFoods =
      'ham leeks feta tofu peas kale penne rice cod bacon tuna brie';
    const scene = await startSecondPhoto(twelveFoods.replaceAll(' ', '\n\n'));
    Object.assign(scene, { labels: { Tomato: 0.9 }, text: '' });

    await pressButton('Take photo');

    expect(screen.getByText('Left out: Tomatoes.')).toBeOnTheScreen();
  });

  it('ends when the user leaves Scan', async () => {
    await startSecondPhoto();
    await pressButton('Type it in');

    await pressButton('Back');

    expect(screen.getByText('Continue your list')).toBeOnTheScreen();
  });
});
