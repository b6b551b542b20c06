import { screen } from '@testing-library/react-native';
import { buildCustomStyle } from '../../../test/builders/ideas';
import { buildItem } from '../../../test/builders/items';
import {
  getIdeaCards,
  openIdea,
  openIdeas,
  renderIdeas,
} from '../../../test/ideaActions';
import { restartApp } from '../../../test/renderApp';
import {
  advanceTime,
  pressButton,
  pressControl,
} from '../../../test/userActions';
import { generateIdeas } from '../../domain/ideas/generateIdeas';

const CHICKEN_AND_RICE = [
  buildItem('chicken', 2, 'raw'),
  buildItem('rice', 1, 'cooked'),
];
const CAJUN_STYLE = buildCustomStyle('Cajun', {
  seasonings: ['paprika', 'cayenne'],
  method: 'pan_fry',
});
const CAJUN_OPTIONS = {
  items: CHICKEN_AND_RICE,
  customStyles: [CAJUN_STYLE],
  settings: {
    lastFilters: { style: CAJUN_STYLE.id, maxMinutes: 60, vegetarian: false },
  },
};

it('persists the filters across a restart', async () => {
  const services = await renderIdeas({ items: CHICKEN_AND_RICE });
  await pressControl('radio', 'Mexican');
  await pressControl('radio', '45 min');

  await restartApp(services);
  await openIdeas();

  const checkedLabels = screen
    .getAllByRole('radio', { checked: true })
    .map(radio => radio.props.accessibilityLabel);
  expect(checkedLabels).toEqual(['Mexican', '45 min']);
});

it('displays the ideas of a filter that was prefetched', async () => {
  const [expectedIdea] = generateIdeas(CHICKEN_AND_RICE, {
    style: 'mexican',
    maxMinutes: 60,
    vegetarian: false,
  });
  await renderIdeas({ items: CHICKEN_AND_RICE });
  await advanceTime(1000);
  expect(getIdeaCards()[0]).not.toHaveTextContent(expectedIdea.title, {
    exact: false,
  });

  await pressControl('radio', 'Mexican');

  expect(getIdeaCards()[0]).toHaveTextContent(expectedIdea.title, {
    exact: false,
  });
});

it('starts as vegetarian with vegetarianDefault', async () => {
  await renderIdeas({
    items: CHICKEN_AND_RICE,
    settings: { vegetarianDefault: true },
  });

  expect(screen.getByRole('switch', { name: 'Vegetarian' })).toBeChecked();
});

it('offers the filter change that produces ideas', async () => {
  await renderIdeas({ items: CHICKEN_AND_RICE });
  await pressControl('radio', '15 min');

  await pressButton('Allow 30 minutes');

  expect(getIdeaCards()).not.toHaveLength(0);
});

it('explains an empty result that no filter would change', async () => {
  await renderIdeas({ items: [buildItem('chickpeas', 1, 'raw')] });

  expect(screen.getByText(/chickpeas must soak overnight/)).toBeOnTheScreen();
});

it('names an omitted food on the card', async () => {
  await renderIdeas({ items: [...CHICKEN_AND_RICE, buildItem('banana')] });

  expect(getIdeaCards()[0]).toHaveTextContent(/Without banana/);
});

it('generates ideas in a subscriber’s custom style', async () => {
  await renderIdeas({ ...CAJUN_OPTIONS, billing: 'pro' });

  await openIdea();

  expect(screen.getByText(/paprika.*cayenne/i)).toBeOnTheScreen();
});

it('falls back to a built-in style when Pro has expired', async () => {
  await renderIdeas({ ...CAJUN_OPTIONS, billing: 'expired' });

  expect(screen.getByRole('radio', { name: 'Chinese' })).toBeChecked();
});
