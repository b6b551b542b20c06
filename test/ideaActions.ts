import { screen } from '@testing-library/react-native';
import { type AppOptions, renderApp } from './renderApp';
import { fillField, openTab, pressButton, pressElement } from './userActions';

export async function openConfirm() {
  await openTab('Scan');
  await pressButton('Type it in');
}

/** Launches the app and opens Confirm. */
export async function renderConfirm(options?: AppOptions) {
  const services = await renderApp(options);
  await openConfirm();
  return services;
}

export async function addFoods(text: string) {
  await fillField('Add a food', text);
  await pressButton('Add');
}

export async function openIdeas() {
  await openConfirm();
  await pressButton('Get ideas');
}

/** Launches the app and opens the ideas for `options.items`. */
export async function renderIdeas(options: AppOptions) {
  const services = await renderApp(options);
  await openIdeas();
  return services;
}

export function getIdeaCards() {
  return screen.queryAllByRole('button', { name: /kcal/ });
}

/** Opens the idea card at `index` and returns its title. */
export async function openIdea(index = 0) {
  await pressElement(getIdeaCards()[index]);
  return screen.getAllByRole('heading')[0].props.children;
}
