import { screen } from '@testing-library/react-native';
import { reportSubscription } from '../../../test/proActions';
import { renderApp } from '../../../test/renderApp';
import { openTab, pressButton } from '../../../test/userActions';

it.each([
  ['ios', 'Active until 12 January 2028'],
  ['android', 'Your subscription is active.'],
])(
  'on %s describes the subscription as "%s"',
  async (platform, expectedText) => {
    const { billing, device } = await renderApp();
    device.platform = platform;
    await reportSubscription(billing, 365);

    await openTab('Settings');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('opens the store’s management page', async () => {
  const { billing, device } = await renderApp({ billing: 'pro' });
  await openTab('Settings');

  await pressButton('Manage subscription');

  expect(device.openUrl).toHaveBeenCalledWith(billing.managementUrl);
});
