import { screen } from '@testing-library/react-native';
import { reportSubscription } from '../../../test/proActions';
import { renderSettings } from '../../../test/settingsActions';
import { pressButton } from '../../../test/userActions';

it.each([
  ['ios', 'Active until 12 January 2028'],
  ['android', 'Your subscription is active.'],
])(
  'on %s describes the subscription as "%s"',
  async (platform, expectedText) => {
    const { billing } = await renderSettings({ platform });

    await reportSubscription(billing, 365);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('opens the store’s management page', async () => {
  const { billing, device } = await renderSettings({ billing: 'pro' });

  await pressButton('Manage subscription');

  expect(device.openUrl).toHaveBeenCalledWith(billing.managementUrl);
});
