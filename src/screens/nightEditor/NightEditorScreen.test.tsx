import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { buildIdea } from '../../../test/builders/ideas';
import { buildNight, TODAY } from '../../../test/builders/planning';
import { renderApp } from '../../../test/renderApp';
import {
  fillField,
  pressButton,
  pressControl,
  resumeApp,
} from '../../../test/userActions';
import { getNight } from '../../database/nightRepository';

const PLANNED_NIGHT = buildNight({
  mealName: 'Soup',
  backupName: 'Toast',
  notes: 'Home late',
});

async function editEmptyNight() {
  const services = await renderApp();
  await pressButton('Add by name');
  return services;
}

async function editPlannedNight() {
  const services = await renderApp({ nights: [PLANNED_NIGHT] });
  await pressButton('Edit tonight');
  return services;
}

it('opens a displayed night without reading it again', async () => {
  const { connection } = await renderApp({ nights: [PLANNED_NIGHT] });
  connection.failingSql = /FROM nights/;

  await pressButton('Edit tonight');

  expect(screen.getByLabelText('Meal')).toHaveDisplayValue('Soup');
});

describe('saving', () => {
  it('stores the meal, the backup and the notes', async () => {
    const { connection } = await editEmptyNight();
    await fillField('Meal', 'Soup');
    await fillField('Backup', 'Toast');
    await fillField('Notes', 'Home late');

    await pressButton('Save');

    expect(await getNight(connection, TODAY)).toMatchObject(PLANNED_NIGHT);
  });

  it('returns to the previous screen, which shows the change', async () => {
    await editEmptyNight();
    await fillField('Meal', 'Curry');

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Curry' })).toBeOnTheScreen();
  });

  it('requires a meal name', async () => {
    await editEmptyNight();

    await pressButton('Save');

    expect(screen.getByText('Give the meal a name.')).toBeOnTheScreen();
  });

  it.each([
    ['Meal', 80],
    ['Backup', 80],
    ['Notes', 200],
  ])(
    'rejects a long paste into %s without truncating it',
    async (label, maxLength) => {
      const pastedText = 'a'.repeat(10_000);
      await editPlannedNight();
      await fillField(label, pastedText);

      await pressButton('Save');

      expect(screen.getByRole('alert')).toHaveTextContent(
        `Keep it to ${maxLength} characters.`,
        { exact: false },
      );
      expect(screen.getByLabelText(label)).toHaveDisplayValue(pastedText);
    },
  );

  it('reports a failed write and keeps the form', async () => {
    const { connection } = await editEmptyNight();
    await fillField('Meal', 'Curry');
    connection.failingSql = /^INSERT/;

    await pressButton('Save');

    expect(screen.getByText('We couldn’t save that')).toBeOnTheScreen();
    expect(screen.getByLabelText('Meal')).toHaveDisplayValue('Curry');
  });

  it('dismisses the toast when another night opens', async () => {
    await editPlannedNight();
    await pressButton('Save');
    const toastMessage = screen.getByText('Saved for tonight');

    await pressButton(/Tomorrow/);

    expect(toastMessage).not.toBeOnTheScreen();
  });

  it('reopens with the restored night after Undo', async () => {
    await editPlannedNight();
    await fillField('Meal', 'Curry');
    await pressButton('Save');
    await pressButton('Undo');

    await pressButton('Edit tonight');

    expect(screen.getByLabelText('Meal')).toHaveDisplayValue('Soup');
  });
});

describe('changing the status', () => {
  it('describes a status that has no meal', async () => {
    await editEmptyNight();

    await pressControl('radio', 'Eating out');

    expect(screen.getByText(/Someone else is cooking/)).toBeOnTheScreen();
  });

  it('needs no confirmation without names', async () => {
    await editEmptyNight();

    await pressControl('radio', 'Leftovers');

    expect(screen.getByRole('radio', { name: 'Leftovers' })).toBeChecked();
  });

  it('offers no backup without a meal', async () => {
    await editEmptyNight();

    await pressControl('radio', 'No plan');

    expect(screen.queryByLabelText('Backup')).not.toBeOnTheScreen();
  });

  it('clears both names after confirmation', async () => {
    const { connection } = await editPlannedNight();
    await pressControl('radio', 'Eating out');

    await pressButton('Clear and change');
    await pressButton('Save');

    expect(await getNight(connection, TODAY)).toMatchObject(
      buildNight({ status: 'eating_out', notes: 'Home late' }),
    );
  });

  it('keeps the meal if the confirmation is declined', async () => {
    await editPlannedNight();
    await pressControl('radio', 'Eating out');

    await pressButton('Keep the meal');

    expect(screen.getByLabelText('Meal')).toHaveDisplayValue('Soup');
  });
});

describe('clearing the night', () => {
  it('empties it', async () => {
    await editPlannedNight();

    await pressButton('Clear night');

    expect(screen.getByText('Nothing planned tonight')).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    const { connection } = await editPlannedNight();
    await pressButton('Clear night');

    await pressButton('Undo');

    expect(await getNight(connection, TODAY)).toMatchObject(PLANNED_NIGHT);
  });
});

describe('back navigation', () => {
  beforeEach(editPlannedNight);

  it('closes an unedited form without confirmation', async () => {
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Soup' })).toBeOnTheScreen();
  });

  it('keeps the edits on "Keep editing"', async () => {
    await fillField('Meal', 'Curry');
    await pressButton('Back');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Meal')).toHaveDisplayValue('Curry');
  });

  it('discards the edits on "Discard changes"', async () => {
    await fillField('Meal', 'Curry');
    await pressButton('Back');

    await pressButton('Discard changes');

    expect(screen.getByRole('heading', { name: 'Soup' })).toBeOnTheScreen();
  });
});

it('scrolls to the focused notes when the keyboard shrinks the form', async () => {
  await editPlannedNight();
  // fireEvent passes an event from the label up to the first ancestor that handles it.
  const notesLabel = screen.getByText('Notes');
  fireEvent(notesLabel, 'focus');
  ScrollView.prototype.scrollToEnd.mockClear();

  fireEvent(notesLabel, 'layout');

  expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalledTimes(1);
});

describe('Undo while the form is open', () => {
  const idea = buildIdea();
  const night = buildNight({
    date: '2027-01-13',
    mealName: 'Soup',
    backupName: idea.title,
    backupIdeaId: idea.id,
  });

  async function replaceMealFromIdea() {
    const services = await renderApp({ ideas: [idea], nights: [night] });
    await pressButton(/Tomorrow/);
    await pressButton('See backup steps');
    await pressButton('Add to another night');
    await pressButton(/^Tomorrow/);
    await pressButton('Replace');
    await pressButton('Back');
    return services;
  }

  it('displays the restored night', async () => {
    await replaceMealFromIdea();

    await pressButton('Undo');

    expect(screen.getByLabelText('Meal')).toHaveDisplayValue('Soup');
  });

  it('saves an edited field without erasing the restored ones', async () => {
    const { connection } = await replaceMealFromIdea();
    await fillField('Meal', 'Curry');

    await pressButton('Undo');
    await pressButton('Save');

    expect(await getNight(connection, night.date)).toMatchObject({
      ...night,
      mealName: 'Curry',
    });
  });

  it('still requests confirmation before discarding an edit', async () => {
    await replaceMealFromIdea();
    await fillField('Meal', 'Curry');

    await pressButton('Undo');
    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

it('restores a cleared night on retry after Undo has failed', async () => {
  const { connection } = await editPlannedNight();
  await pressButton('Clear night');
  connection.failingSql = /INSERT/;
  await pressButton('Undo');
  connection.failingSql = null;

  await pressButton('Try again');

  expect(await getNight(connection, TODAY)).toMatchObject(PLANNED_NIGHT);
});

it('saves to the opened date after midnight', async () => {
  const { connection } = await editEmptyNight();
  await fillField('Meal', 'Curry');
  await resumeApp('2027-01-13T00:01');

  await pressButton('Save');

  expect((await getNight(connection, TODAY)).mealName).toBe('Curry');
});
