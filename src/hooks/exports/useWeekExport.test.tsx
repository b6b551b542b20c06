import { screen } from '@testing-library/react-native';
import { buildNight } from '../../../test/builders/planning';
import { EXPORT_DIRECTORY } from '../../../test/fakes/files';
import { chooseWeekTool } from '../../../test/proActions';
import { renderTab } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

function renderPlannedWeek(options = {}) {
  return renderTab('Week', {
    billing: 'pro',
    nights: [buildNight({ mealName: 'Fish pie' })],
    ...options,
  });
}

describe('without exportDirectory', () => {
  it('shares the text of a free user’s week as a message', async () => {
    const { files } = await renderPlannedWeek({ billing: 'free' });

    await chooseWeekTool('Export text');

    expect(files.shareText).toHaveBeenCalledWith(
      expect.stringContaining('Tuesday 12 January: Fish pie'),
    );
    expect(screen.getByText('Week shared')).toBeOnTheScreen();
  });

  it('shares the text when the disk is full', async () => {
    const { files } = await renderPlannedWeek();
    files.writeTemporaryFile.mockRejectedValue(new Error('ENOSPC'));

    await chooseWeekTool('Export text');

    expect(files.shareText).toHaveBeenCalledTimes(1);
  });

  it('follows weekStart', async () => {
    const { files } = await renderPlannedWeek({
      settings: { weekStart: 'sun' },
    });

    await chooseWeekTool('Export text');

    expect(files.shareText).toHaveBeenCalledWith(
      expect.stringContaining('10 – 16 January\n\nSunday 10 January'),
    );
  });

  it.each([
    ['Export calendar', 'dinners-2027-01-11.ics', 'text/calendar'],
    ['Export PDF', 'dinners-2027-01-11.pdf', 'application/pdf'],
  ])('%s shares %s as %s', async (name, fileName, mimeType) => {
    const { files } = await renderPlannedWeek();

    await chooseWeekTool(name);

    const [sharedFile] = files.shareFile.mock.lastCall;
    expect(sharedFile).toMatchObject({ fileName, mimeType });
    expect(files.temporaryFiles.get(sharedFile.uri)).toContain('Fish pie');
  });

  it('shows no message if sharing is cancelled', async () => {
    const { files } = await renderPlannedWeek();
    files.shareText.mockResolvedValue('cancelled');

    await chooseWeekTool('Export text');

    expect(files.shareText).toHaveBeenCalledTimes(1);
    expect(screen.queryByText(/shared|couldn’t|ready/)).not.toBeOnTheScreen();
  });
});

describe('with exportDirectory', () => {
  let files;

  beforeEach(async () => {
    ({ files } = await renderPlannedWeek({
      settings: { exportDirectory: EXPORT_DIRECTORY },
    }));
  });

  it('saves the file there instead of sharing it', async () => {
    await chooseWeekTool('Export text');

    expect(files.copyToDirectory).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: 'dinners-2027-01-11.txt' }),
      EXPORT_DIRECTORY,
    );
    expect(files.shareText).not.toHaveBeenCalled();
    expect(screen.getByText('Saved to Meal plans')).toBeOnTheScreen();
  });

  it('uses a renewed accessToken for the next export', async () => {
    const renewedDirectory = { ...EXPORT_DIRECTORY, accessToken: 'renewed' };
    files.copyToDirectory.mockResolvedValue(renewedDirectory);
    await chooseWeekTool('Export text');

    await chooseWeekTool('Export text');

    expect(files.copyToDirectory).toHaveBeenLastCalledWith(
      expect.anything(),
      renewedDirectory,
    );
  });

  it('offers sharing if access is lost', async () => {
    files.copyToDirectory.mockRejectedValue(new Error('EACCES'));
    await chooseWeekTool('Export PDF');
    expect(
      screen.getByText('We can’t save to your export folder'),
    ).toBeOnTheScreen();

    await pressButton('Share instead');

    expect(files.shareFile).toHaveBeenCalledTimes(1);
  });
});

it('shows progress while the PDF is printed', async () => {
  const { files } = await renderPlannedWeek();
  files.writeTemporaryPdf.mockReturnValue(new Promise(() => {}));

  await chooseWeekTool('Export PDF');

  expect(screen.getByText('Getting your PDF ready…')).toBeOnTheScreen();
});

it('does not export a calendar without events', async () => {
  const { files } = await renderPlannedWeek({ nights: [] });

  await chooseWeekTool('Export calendar');

  expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
  expect(files.shareFile).not.toHaveBeenCalled();
});

it.each([
  ['writeTemporaryPdf', 'Export PDF', 'We couldn’t get your PDF ready'],
  [
    'writeTemporaryFile',
    'Export calendar',
    'We couldn’t get your calendar ready',
  ],
  ['shareFile', 'Export PDF', 'We couldn’t share your PDF'],
  ['shareText', 'Export text', 'We couldn’t share your week'],
])('explains a failure of %s', async (methodName, name, expectedMessage) => {
  const { files } = await renderPlannedWeek();
  files[methodName].mockRejectedValue(new Error('ENOSPC'));

  await chooseWeekTool(name);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('explains a failure to read the week', async () => {
  const { connection } = await renderPlannedWeek();
  connection.failingSql = /FROM nights/;

  await chooseWeekTool('Export text');

  expect(screen.getByText('We couldn’t get your week ready')).toBeOnTheScreen();
});
