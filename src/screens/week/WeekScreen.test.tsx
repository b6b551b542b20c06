import { screen } from '@testing-library/react-native';
import { buildIdea } from '../../../test/builders/ideas';
import { buildNight } from '../../../test/builders/planning';
import { renderTab, restartApp } from '../../../test/renderApp';
import { setTimeZone } from '../../../test/timeZone';
import {
  fillField,
  openTab,
  pressButton,
  resumeApp,
} from '../../../test/userActions';

const IDEA = buildIdea();
const NIGHTS = [
  buildNight({ date: '2027-01-06', mealName: 'Risotto' }),
  buildNight({ date: '2027-01-12', mealName: 'Soup', backupName: 'Toast' }),
  buildNight({ date: '2027-01-13', status: 'leftovers' }),
  buildNight({ date: '2027-01-14', mealName: 'Rice', ideaId: IDEA.id }),
  buildNight({ date: '2027-01-15', status: 'eating_out', notes: 'At 7' }),
  buildNight({ date: '2027-01-17', status: 'no_plan' }),
  buildNight({ date: '2027-01-20', mealName: 'Tacos' }),
];

function renderWeek(options = {}) {
  return renderTab('Week', {
    ideas: [IDEA],
    nights: NIGHTS,
    ...options,
  });
}

function getNightLabels() {
  return screen
    .getAllByLabelText(/day \d+ \w+, /)
    .map(row => row.props.accessibilityLabel);
}

async function moveThursday(targetName) {
  await pressButton('Options for Thursday');
  await pressButton('Move or swap');
  await pressButton(targetName);
}

describe('rows', () => {
  it('describe the seven nights and mark today', async () => {
    await renderWeek();

    expect(getNightLabels()).toEqual([
      'Monday 11 January, Nothing planned',
      'Today, Tuesday 12 January, Soup, Backup: Toast',
      'Wednesday 13 January, Leftovers, From Tuesday: Soup',
      'Thursday 14 January, Rice, 25 min · Feeds 2',
      'Friday 15 January, Eating out, At 7',
      'Saturday 16 January, Add dinner',
      'Sunday 17 January, No plan',
    ]);
  });

  it('keep a night on its date west of UTC', async () => {
    setTimeZone('America/New_York');

    await renderWeek({
      now: '2025-10-22T20:30',
      nights: [buildNight({ date: '2025-10-25', mealName: 'Chilli' })],
    });

    expect(getNightLabels()[5]).toBe('Saturday 25 October, Chilli');
  });

  it('list each date once in a Sunday week with a clock change', async () => {
    setTimeZone('America/New_York');

    await renderWeek({
      now: '2023-11-07T18:00',
      settings: { weekStart: 'sun' },
    });

    const dayNumbers = getNightLabels().map(label =>
      Number(label.match(/\d+/)),
    );
    expect(dayNumbers).toEqual([5, 6, 7, 8, 9, 10, 11]);
  });
});

describe('changing week', () => {
  it('shows the next week', async () => {
    await renderWeek();

    await pressButton('Next week');

    expect(getNightLabels()[2]).toBe('Wednesday 20 January, Tacos');
  });

  it('shows no spinner while the next week loads', async () => {
    const { connection } = await renderWeek();
    jest.spyOn(connection, 'executeSql').mockReturnValue(new Promise(() => {}));

    await pressButton('Next week');

    expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen();
  });

  it.each(['Previous week', 'Back to this week'])(
    'returns with "%s"',
    async buttonName => {
      await renderWeek();
      await pressButton('Next week');

      await pressButton(buttonName);

      expect(screen.getByText('11 – 17 January')).toBeOnTheScreen();
    },
  );

  it('returns to this week on a press of its tab', async () => {
    await renderWeek();
    await pressButton('Next week');

    await openTab('Week');

    expect(
      screen.getByRole('heading', { name: 'This week' }),
    ).toBeOnTheScreen();
  });

  it('lists the planned night count of each future week', async () => {
    await renderWeek();

    await pressButton('Pick a week');

    expect(
      screen.getByRole('button', { name: /18 – 24 January/ }),
    ).toHaveTextContent(/1 of 7 planned/);
  });

  it('shows the week of a picked date', async () => {
    await renderWeek();
    await pressButton('Pick a week');
    await pressButton('Pick a date');

    await fillField('Date', '2027-06-17');
    await pressButton('Use this date');

    expect(screen.getByText('14 – 20 June')).toBeOnTheScreen();
  });

  it('shows the current week when the displayed week has passed', async () => {
    await renderWeek();
    await pressButton('Next week');

    await resumeApp('2027-01-26T09:00');

    expect(screen.getByText('25 – 31 January')).toBeOnTheScreen();
  });

  it('opens the Paywall when a free user navigates before the current week', async () => {
    await renderWeek();

    await pressButton('Previous week');

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  });

  it('opens History when a subscriber navigates before the current week', async () => {
    await renderWeek({ billing: 'pro' });

    await pressButton('Previous week');

    expect(screen.getByText(/Risotto/)).toBeOnTheScreen();
  });
});

describe('the night menu', () => {
  it('moves a plan with its idea to an empty night', async () => {
    await renderWeek();

    await moveThursday(/Saturday 16/);

    expect(getNightLabels()).toEqual(
      expect.arrayContaining([
        'Thursday 14 January, Add dinner',
        'Saturday 16 January, Rice, 25 min · Feeds 2',
      ]),
    );
  });

  it('swaps two planned nights', async () => {
    await renderWeek();

    await moveThursday(/Friday 15/);

    expect(getNightLabels().slice(3, 5)).toEqual([
      'Thursday 14 January, Eating out, At 7',
      'Friday 15 January, Rice, 25 min · Feeds 2',
    ]);
  });

  it('undoes a swap', async () => {
    await renderWeek();
    const originalLabels = getNightLabels();
    await moveThursday(/Friday 15/);

    await pressButton('Undo');

    expect(getNightLabels()).toEqual(originalLabels);
  });

  it('keeps the source night when a move fails part-way', async () => {
    const services = await renderWeek();
    const originalLabels = getNightLabels();
    services.connection.failingSql = /^INSERT INTO nights/;

    await moveThursday(/Saturday 16/);
    await restartApp(services);
    await openTab('Week');

    expect(getNightLabels()).toEqual(originalLabels);
  });

  it('offers the nights of a future week as targets', async () => {
    await renderWeek();
    await pressButton('Next week');
    await pressButton('Options for Wednesday');
    await pressButton('Move or swap');

    await pressButton(/Sunday 24/);

    expect(getNightLabels()[6]).toBe('Sunday 24 January, Tacos');
  });

  it.each([
    ['Switch to backup', 'Today, Tuesday 12 January, Toast, Backup: Soup'],
    ['Clear night', 'Today, Tuesday 12 January, Add dinner'],
  ])('applies "%s"', async (itemName, expectedLabel) => {
    await renderWeek();
    await pressButton('Options for Tuesday');

    await pressButton(itemName);

    expect(getNightLabels()[1]).toBe(expectedLabel);
  });

  it('opens the steps of a planned idea', async () => {
    await renderWeek();
    await pressButton('Options for Thursday');

    await pressButton('See steps');

    expect(screen.getByText(IDEA.steps[0])).toBeOnTheScreen();
  });
});

describe('the week menu', () => {
  it.each([
    ['free', 7],
    ['pro', 0],
  ])('for a %s user locks %i actions', async (billing, expectedCount) => {
    await renderWeek({ billing });

    await pressButton('Week menu');

    expect(screen.queryAllByText('Pro')).toHaveLength(expectedCount);
  });

  it('exports the displayed week as text for a free user', async () => {
    const { files } = await renderWeek();
    await pressButton('Next week');
    await pressButton('Week menu');

    await pressButton('Export text');

    expect(JSON.stringify(files.shareText.mock.calls)).toContain('Tacos');
  });
});
