import { screen } from '@testing-library/react-native';
import { buildIdea } from '../../../test/builders/ideas';
import {
  buildNight,
  buildTemplate,
  TODAY,
} from '../../../test/builders/planning';
import { chooseWeekTool, renderProTool } from '../../../test/proActions';
import { readStoredPlan } from '../../../test/readStoredPlan';
import { renderApp, restartApp } from '../../../test/renderApp';
import { fillField, pressButton } from '../../../test/userActions';
import { createTemplateNights } from '../../domain/planning/templates';
import { createStores } from '../../stores/createStores';

const IDEA = buildIdea();
const BUSY_WEEK = buildTemplate('Busy week', {
  nights: createTemplateNights([
    buildNight({ date: '2027-01-11', mealName: 'Soup' }),
    buildNight({ date: '2027-01-12', mealName: IDEA.title, ideaId: IDEA.id }),
  ]),
});

function renderTemplates(options = {}) {
  return renderProTool('Templates', {
    ideas: [IDEA],
    templates: [BUSY_WEEK],
    ...options,
  });
}

async function submitName(name) {
  await fillField('Template name', name);
  await pressButton('Save');
}

it('keeps a Sunday roast on Sunday after the first day of the week changes', async () => {
  const services = await renderApp({
    billing: 'pro',
    nights: [buildNight({ date: '2027-01-17', mealName: 'Roast' })],
  });
  await chooseWeekTool('Save as template');
  await submitName('Roast week');
  (await createStores(services)).settings.setState({ weekStart: 'sun' });
  await restartApp(services);
  await chooseWeekTool('Apply template');
  await pressButton('Change week');
  await pressButton(/^In 2 weeks/);

  await pressButton('Apply');

  expect(
    screen.getByRole('button', { name: /Sunday 24 January, Roast/ }),
  ).toBeOnTheScreen();
});

it('saves the week from the empty state', async () => {
  await renderTemplates({
    templates: [],
    nights: [buildNight({ mealName: 'Soup' })],
  });
  await pressButton('Save this week');

  await submitName('  Quiet   week ');

  expect(screen.getByText('Quiet week')).toBeOnTheScreen();
});

it('skips and reports past nights of the current week', async () => {
  const { connection } = await renderTemplates();

  await pressButton('Apply');

  expect(await readStoredPlan(connection)).toEqual({ [TODAY]: IDEA.title });
  expect(screen.getByText('Skipped 1 night in the past.')).toBeOnTheScreen();
});

it('does not replace a night whose date ends while the confirmation is open', async () => {
  const { connection } = await renderTemplates({
    nights: [buildNight({ mealName: 'Curry' })],
  });
  await pressButton('Apply');
  jest.setSystemTime(new Date('2027-01-13T00:01'));

  await pressButton('Replace all');

  expect(await readStoredPlan(connection)).toEqual({ [TODAY]: 'Curry' });
  expect(screen.getByText('Nothing to change')).toBeOnTheScreen();
});

it('opens an idea’s steps from the preview', async () => {
  await renderTemplates();
  await pressButton(/^Busy week/);

  await pressButton(IDEA.title);

  expect(screen.getByText(IDEA.steps[0])).toBeOnTheScreen();
});

it('renames a template, also when only the case differs', async () => {
  await renderTemplates();
  await pressButton('Rename Busy week');

  await submitName('Busy Week');

  expect(screen.getByText('Busy Week')).toBeOnTheScreen();
});

it.each([
  [' ', /Give the template a name/],
  ['CAFE week', /already have a template with that name/],
  ['a'.repeat(41), /Keep it to 40 characters/],
])('rejects the name %j', async (name, expectedMessage) => {
  await renderTemplates({
    templates: [BUSY_WEEK, buildTemplate('Café week')],
  });
  await pressButton('Rename Busy week');

  await submitName(name);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('keeps the typed name when the write fails', async () => {
  const { connection } = await renderTemplates();
  await pressButton('Rename Busy week');
  connection.failingSql = /^INSERT/;

  await submitName('Quiet week');

  // Testing Library treats a toast as hidden while a modal sheet is open.
  expect(
    screen.getByText('We couldn’t save that', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Template name')).toHaveDisplayValue(
    'Quiet week',
  );
});

it('restores a deleted template on Undo', async () => {
  await renderTemplates();
  await pressButton('Delete Busy week');
  expect(screen.getByText('No templates yet')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(screen.getByText('Busy week')).toBeOnTheScreen();
});

it('loads the templates on retry after a failed read', async () => {
  const { connection } = await renderTemplates({
    failingSql: /FROM templates/,
  });
  connection.failingSql = null;

  await pressButton('Try again');

  expect(screen.getByText('Busy week')).toBeOnTheScreen();
});
