import { screen } from '@testing-library/react-native';
import { buildNight } from '../builders/planning';
import { chooseWeekTool, PAYWALL_TITLE } from '../proActions';
import { renderApp } from '../renderApp';
import { pressButton } from '../userActions';

describe('Acceptance check 10: Free-tier gate', () => {
  const nights = [buildNight({ mealName: 'Fish pie' })];

  it('opens the Paywall when a free user taps Export PDF', async () => {
    const { files } = await renderApp({ nights });

    await chooseWeekTool('Export PDF');

    expect(screen.getByText(PAYWALL_TITLE)).toBeOnTheScreen();
    expect(files.writeTemporaryPdf).not.toHaveBeenCalled();
  });

  it('generates the PDF once after the purchase', async () => {
    const { files } = await renderApp({ nights });
    await chooseWeekTool('Export PDF');

    await pressButton('Subscribe');

    expect(screen.queryByText(PAYWALL_TITLE)).not.toBeOnTheScreen();
    expect(files.writeTemporaryPdf.mock.calls).toEqual([
      [expect.stringMatching(/\.pdf$/), expect.stringContaining('Fish pie')],
    ]);
  });
});
