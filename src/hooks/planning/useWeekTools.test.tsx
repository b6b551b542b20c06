import { screen } from '@testing-library/react-native';
import { buildFavourite, buildNight } from '../../../test/builders/planning';
import { chooseWeekTool } from '../../../test/proActions';
import { readStoredPlan } from '../../../test/readStoredPlan';
import { renderApp, renderTab } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

describe('Smart fill', () => {
  const options = {
    billing: 'pro',
    now: '2027-01-11T17:30',
    nights: [buildNight({ date: '2027-01-11', mealName: 'A' })],
    favourites: ['A', 'B', 'C'].map(name => buildFavourite(name)),
  };

  it('repeats no favourite and explains the unfilled nights', async () => {
    const { connection } = await renderApp(options);

    await chooseWeekTool('Smart fill');

    expect(await readStoredPlan(connection)).toEqual({
      '2027-01-11': 'A',
      '2027-01-12': 'B',
      '2027-01-13': 'C',
    });
    expect(
      screen.getByText(/4 nights left empty: you’ve run out of favourites/),
    ).toBeOnTheScreen();
  });

  it('restores the week on Undo', async () => {
    const { connection } = await renderApp(options);
    await chooseWeekTool('Smart fill');

    await pressButton('Undo');

    expect(await readStoredPlan(connection)).toEqual({ '2027-01-11': 'A' });
  });

  it('navigates to Favourites when there are none', async () => {
    await renderApp({ billing: 'pro' });
    await chooseWeekTool('Smart fill');

    await pressButton('Add some');

    expect(screen.getByRole('tab', { name: 'Favourites' })).toBeSelected();
  });

  it('navigates to the following week when no remaining night is empty', async () => {
    await renderApp({
      ...options,
      now: '2027-01-17T17:30',
      nights: [buildNight({ date: '2027-01-17', status: 'no_plan' })],
    });
    await chooseWeekTool('Smart fill');

    await pressButton('Week after');

    expect(screen.getByText('18 – 24 January')).toBeOnTheScreen();
  });

  it('reports a failed read', async () => {
    const { connection } = await renderTab('Week', options);
    connection.failingSql = /FROM favourites/;

    await chooseWeekTool('Smart fill');

    expect(screen.getByText('We couldn’t open that week')).toBeOnTheScreen();
  });
});

describe('Copy week', () => {
  const INITIAL_PLAN = {
    '2027-01-11': 'Soup',
    '2027-01-12': 'Curry',
    '2027-01-19': 'Tacos',
  };

  async function copyToNextWeek(plan = INITIAL_PLAN) {
    const nights = Object.entries(plan).map(([date, mealName]) =>
      buildNight({ date, mealName }),
    );
    const services = await renderApp({ billing: 'pro', nights });
    await chooseWeekTool('Copy week');
    await pressButton(/^Next week/);
    return services;
  }

  it('opens the target week without confirmation when nothing would be replaced', async () => {
    await copyToNextWeek({ '2027-01-11': 'Soup' });

    expect(
      screen.getByRole('button', { name: /Monday 18 January, Soup/ }),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('Planned 1 night from 11 – 17 January'),
    ).toBeOnTheScreen();
  });

  it('keeps planned nights with "Fill empty nights only"', async () => {
    const { connection } = await copyToNextWeek();

    await pressButton('Fill empty nights only');

    expect(await readStoredPlan(connection)).toEqual({
      ...INITIAL_PLAN,
      '2027-01-18': 'Soup',
    });
    expect(screen.getByText('Kept 1 night you’d planned.')).toBeOnTheScreen();
  });

  it('overwrites planned nights with "Replace all"', async () => {
    const { connection } = await copyToNextWeek();

    await pressButton('Replace all');

    expect(await readStoredPlan(connection)).toMatchObject({
      '2027-01-18': 'Soup',
      '2027-01-19': 'Curry',
    });
  });

  it('restores replaced nights on Undo', async () => {
    const { connection } = await copyToNextWeek();
    await pressButton('Replace all');

    await pressButton('Undo');

    expect(await readStoredPlan(connection)).toEqual(INITIAL_PLAN);
  });

  describe('with a target night that the source leaves empty', () => {
    const plan = { ...INITIAL_PLAN, '2027-01-22': 'Pizza' };

    it('names that night in the confirmation', async () => {
      await copyToNextWeek(plan);

      expect(
        screen.getByText(/“Replace all” leaves Friday empty/),
      ).toBeOnTheScreen();
    });

    it('clears it with "Replace all"', async () => {
      const { connection } = await copyToNextWeek(plan);

      await pressButton('Replace all');

      expect(await readStoredPlan(connection)).not.toHaveProperty('2027-01-22');
      expect(screen.getByText('Cleared Friday.')).toBeOnTheScreen();
    });

    it('restores it on Undo', async () => {
      const { connection } = await copyToNextWeek(plan);
      await pressButton('Replace all');

      await pressButton('Undo');

      expect(await readStoredPlan(connection)).toEqual(plan);
    });
  });

  it('copies the previous week into an empty week', async () => {
    await renderApp({
      billing: 'pro',
      nights: [buildNight({ date: '2027-01-06', mealName: 'Soup' })],
    });
    await chooseWeekTool('Copy week');

    await pressButton('Copy into this week');

    expect(
      screen.getByRole('button', { name: 'Wednesday 13 January, Soup' }),
    ).toBeOnTheScreen();
  });

  it('changes nothing on Cancel', async () => {
    const { connection } = await copyToNextWeek();

    await pressButton('Cancel');

    expect(await readStoredPlan(connection)).toEqual(INITIAL_PLAN);
  });

  it('changes nothing when the write fails part-way', async () => {
    const { connection } = await copyToNextWeek();
    connection.failingSql = /^COMMIT/;

    await pressButton('Replace all');

    expect(screen.getByText('We couldn’t save that')).toBeOnTheScreen();
    expect(await readStoredPlan(connection)).toEqual(INITIAL_PLAN);
  });

  it('explains a target week that already has the same dinners', async () => {
    await copyToNextWeek({ '2027-01-11': 'Soup', '2027-01-18': 'Soup' });

    expect(screen.getByText(/already has these dinners/)).toBeOnTheScreen();
  });
});

it.each([
  ['Copy week', 'Nothing to copy yet'],
  ['Save as template', 'Nothing to save yet'],
])('explains "%s" on an empty week', async (toolTitle, expectedText) => {
  await renderApp({ billing: 'pro' });

  await chooseWeekTool(toolTitle);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
