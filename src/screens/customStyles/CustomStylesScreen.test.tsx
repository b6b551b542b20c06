import { screen } from '@testing-library/react-native';
import { buildCustomStyle } from '../../../test/builders/ideas';
import { buildItem } from '../../../test/builders/items';
import { openIdea, openIdeas } from '../../../test/ideaActions';
import { renderProTool, reportSubscription } from '../../../test/proActions';
import { renderApp } from '../../../test/renderApp';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../test/userActions';
import { listCustomStyles } from '../../database/customStyleRepository';

const SMOKY_STYLE = buildCustomStyle('Smoky');

function renderCustomStyles() {
  return renderProTool('Custom styles', { customStyles: [SMOKY_STYLE] });
}

async function renderStyleEditor() {
  const services = await renderCustomStyles();
  await pressButton(/^Smoky/);
  return services;
}

it('uses a new style’s method and seasonings in the next ideas', async () => {
  await renderApp({
    billing: 'pro',
    items: [buildItem('chicken', 2), buildItem('pepper')],
  });
  await openIdeas();
  await pressButton('Your styles');
  await fillField('Name', 'Levantine');
  await fillField('Seasonings', 'sumac & cumin');
  await pressControl('radio', 'Bake');
  await pressButton('Save');

  const title = await openIdea();

  expect(title).toMatch(/bake|roast/i);
  expect(screen.getByText('Sumac and cumin')).toBeOnTheScreen();
});

it('updates the example idea while editing', async () => {
  await renderStyleEditor();

  await pressControl('radio', 'Stir-fry');
  await fillField('Seasonings', 'sumac');

  expect(screen.getByText(/fried rice/i)).toBeOnTheScreen();
  expect(screen.getByText(/^Sumac.* tsp$/)).toBeOnTheScreen();
});

it('warns that a seasoning is not vegetarian', async () => {
  await renderStyleEditor();

  await fillField('Seasonings', 'fish sauce');

  expect(screen.getByText('Not vegetarian')).toBeOnTheScreen();
});

it('saves a suggested seasoning in the existing style', async () => {
  const { connection } = await renderStyleEditor();

  await pressButton('Cumin');
  await pressButton('Save');

  expect(await listCustomStyles(connection)).toEqual([
    { ...SMOKY_STYLE, seasonings: ['paprika', 'cumin'] },
  ]);
});

it('rejects the name of another style', async () => {
  await renderCustomStyles();
  await pressButton('New style');
  await fillField('Name', 'smoky');

  await pressButton('Save');

  expect(
    screen.getByText('You already have a style with that name.'),
  ).toBeOnTheScreen();
});

it('keeps the form when the write fails', async () => {
  const { connection } = await renderStyleEditor();
  await fillField('Name', 'Smokier');
  connection.failingSql = /^INSERT/;

  await pressButton('Save');

  expect(screen.getByText('We couldn’t save that')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Smokier');
});

it('requests confirmation before discarding an edit', async () => {
  await renderStyleEditor();
  await fillField('Name', 'Smokier');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('restores a deleted style on Undo', async () => {
  await renderCustomStyles();
  await pressButton('Delete Smoky');
  expect(screen.getByText('Cook it your way')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(screen.getByText('Smoky')).toBeOnTheScreen();
});

it('keeps an edit while Pro expires and is renewed', async () => {
  const { billing } = await renderStyleEditor();
  await fillField('Name', 'Very smoky');

  await reportSubscription(billing, -1);
  await reportSubscription(billing, 365);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Very smoky');
});
