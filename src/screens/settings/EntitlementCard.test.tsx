import { screen } from '@testing-library/react-native';
import { reportSubscription } from '../../../test/proActions';
import { renderSettings } from '../../../test/settingsActions';
import { pressButton, resumeApp } from '../../../test/userActions';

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

it('omits an expiry date that passes while the store is unreachable', async () => {
  const { billing } = await renderSettings({ billing: 'pro', platform: 'ios' });
  billing.scenario = 'unreachable';

  await resumeApp('2028-01-15T09:00');

  expect(screen.getByText('Your subscription is active.')).toBeOnTheScreen();
});

it('opens the store’s management page', async () => {
  const { billing, device } = await renderSettings({ billing: 'pro' });

  await pressButton('Manage subscription');

  expect(device.openUrl).toHaveBeenCalledWith(billing.managementUrl);
});
