import { screen } from '@testing-library/react-native';
import { buildCustomStyle } from '../../test/builders/ideas';
import { buildNight, buildTemplate } from '../../test/builders/planning';
import { renderProTool, reportSubscription } from '../../test/proActions';
import { pressButton } from '../../test/userActions';

describe.each([
  ['Week history', 'Fish pie'],
  ['Templates', 'Busy week'],
  ['Custom styles', 'Smoky'],
])('%s after the subscription ends', (toolTitle, recordText) => {
  beforeEach(async () => {
    const { billing } = await renderProTool(toolTitle, {
      nights: [buildNight({ date: '2027-01-04', mealName: 'Fish pie' })],
      templates: [buildTemplate('Busy week')],
      customStyles: [buildCustomStyle('Smoky')],
    });
    await reportSubscription(billing, -1);
  });

  it('displays a lock instead of the data', () => {
    expect(screen.getByText('This needs Pro')).toBeOnTheScreen();
    expect(screen.queryByText(recordText)).not.toBeOnTheScreen();
  });

  it('displays the data again after a purchase', async () => {
    await pressButton('Upgrade to Pro');
    await pressButton('Subscribe');

    expect(screen.getByText(recordText)).toBeOnTheScreen();
  });
});
