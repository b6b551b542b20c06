import { screen, userEvent } from '@testing-library/react-native';
import { buildIdea } from '../../../test/builders/ideas';
import { buildNight } from '../../../test/builders/planning';
import { renderApp } from '../../../test/renderApp';
import { setTimeZone } from '../../../test/timeZone';
import { advanceTime, pressButton, resumeApp } from '../../../test/userActions';

const IDEA = buildIdea();
const TWO_NIGHTS = [
  buildNight({ date: '2027-01-12', mealName: 'Fish pie', backupName: 'Toast' }),
  buildNight({ date: '2027-01-13', mealName: 'Curry' }),
];

function getHeading(name) {
  return screen.getByRole('heading', { name });
}

describe('the plan', () => {
  it.each([
    ['leftovers', 'Leftovers'],
    ['eating_out', 'Eating out'],
    ['no_plan', 'No plan'],
  ])('shows the status %s as "%s"', async (status, expectedTitle) => {
    await renderApp({ nights: [buildNight({ status })] });

    expect(getHeading(expectedTitle)).toBeOnTheScreen();
  });

  it('shows the notes', async () => {
    await renderApp({
      nights: [buildNight({ status: 'eating_out', notes: 'Table at 7.30' })],
    });

    expect(screen.getByText('Table at 7.30')).toBeOnTheScreen();
  });

  it('shows the source meal of leftovers', async () => {
    await renderApp({
      nights: [
        buildNight({ date: '2027-01-11', mealName: 'Roast' }),
        buildNight({ status: 'leftovers' }),
      ],
    });

    expect(screen.getByText('From Monday: Roast')).toBeOnTheScreen();
  });

  it('shows tomorrow’s meal', async () => {
    await renderApp({ nights: TWO_NIGHTS });

    expect(screen.getByRole('button', { name: /Tomorrow/ })).toHaveTextContent(
      /Curry/,
    );
  });

  it('shows tomorrow’s notes', async () => {
    await renderApp({
      nights: [{ ...TWO_NIGHTS[1], notes: 'Defrost the cod' }],
    });

    expect(screen.getByText('Defrost the cod')).toBeOnTheScreen();
  });

  it('shows the serving count with the kcal', async () => {
    await renderApp({
      ideas: [IDEA],
      nights: [buildNight({ mealName: 'Rice', ideaId: IDEA.id })],
    });

    expect(screen.getByText(/880 kcal for 2/)).toBeOnTheScreen();
  });

  it('loads on retry after a failed read', async () => {
    const { connection } = await renderApp({
      nights: TWO_NIGHTS,
      failingSql: /FROM nights/,
    });
    connection.failingSql = null;

    await pressButton('Try again');

    expect(getHeading('Fish pie')).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  it('opens Scan from "Cook from leftovers"', async () => {
    await renderApp({ nights: TWO_NIGHTS });

    await pressButton('Cook from leftovers');

    expect(screen.getByRole('tab', { name: 'Scan' })).toBeSelected();
  });

  it('opens tomorrow in the Night Editor', async () => {
    await renderApp({ nights: TWO_NIGHTS });

    await pressButton(/Tomorrow/);

    expect(screen.getByLabelText('Meal')).toHaveDisplayValue('Curry');
  });

  it.each([
    ['See steps', { mealName: IDEA.title, ideaId: IDEA.id }],
    [
      'See backup steps',
      { mealName: 'Soup', backupName: IDEA.title, backupIdeaId: IDEA.id },
    ],
  ])('opens a planned idea with "%s"', async (buttonName, plan) => {
    await renderApp({ ideas: [IDEA], nights: [buildNight(plan)] });

    await pressButton(buttonName);

    expect(screen.getByText(IDEA.steps[0])).toBeOnTheScreen();
  });
});

describe('switching to the backup', () => {
  beforeEach(() => renderApp({ nights: TWO_NIGHTS }));

  it('makes the backup the meal', async () => {
    await pressButton('Switch');

    expect(getHeading('Toast')).toBeOnTheScreen();
  });

  it('switches once on a double tap', async () => {
    await userEvent.press(screen.getByRole('button', { name: 'Switch' }));
    await pressButton('Switch');

    expect(getHeading('Toast')).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    await pressButton('Switch');

    await pressButton('Undo');

    expect(getHeading('Fish pie')).toBeOnTheScreen();
  });
});

describe('the date', () => {
  it.each([
    ['America/Los_Angeles', '2027-01-12T18:30', 'Fish pie'],
    ['Australia/Sydney', '2027-01-13T08:00', 'Curry'],
  ])('is local in %s at %s', async (timeZone, now, expectedMealName) => {
    setTimeZone(timeZone);

    await renderApp({ now, nights: TWO_NIGHTS });

    expect(getHeading(expectedMealName)).toBeOnTheScreen();
  });

  it('changes at midnight', async () => {
    await renderApp({ now: '2027-01-12T23:59:55', nights: TWO_NIGHTS });

    await advanceTime(5000);
    await advanceTime();

    expect(getHeading('Curry')).toBeOnTheScreen();
  });

  it('changes on returning to the foreground', async () => {
    await renderApp({ nights: TWO_NIGHTS });

    await resumeApp('2027-01-13T07:00');

    expect(getHeading('Curry')).toBeOnTheScreen();
  });

  it('follows a change of time zone', async () => {
    await renderApp({ nights: TWO_NIGHTS });

    setTimeZone('Australia/Sydney');
    await resumeApp();

    expect(getHeading('Curry')).toBeOnTheScreen();
  });
});
