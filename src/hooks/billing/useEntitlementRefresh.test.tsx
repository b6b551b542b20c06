import { act, screen } from '@testing-library/react-native';
import { createSubscription, NO_ENTITLEMENT } from '../../../dev/billing.fake';
import { reportSubscription } from '../../../test/proActions';
import { renderApp, restartApp } from '../../../test/renderApp';
import { renderSettings } from '../../../test/settingsActions';
import { openTab, pressButton, resumeApp } from '../../../test/userActions';

const ACTIVE_TITLE = 'Second Supper Pro';
const EXPIRED_TITLE = 'Pro has ended';

it('launches with the cached entitlement before the store responds', async () => {
  const services = await renderApp({ billing: 'pro' });
  services.billing.scenario = 'slow';

  await restartApp(services);
  await openTab('Settings');

  expect(screen.getByText(ACTIVE_TITLE)).toBeOnTheScreen();
});

it.each([
  ['2028-01-19T17:29', ACTIVE_TITLE],
  ['2028-01-19T17:31', EXPIRED_TITLE],
])(
  'at %s with the store unreachable displays "%s"',
  async (now, expectedTitle) => {
    const { billing } = await renderSettings({ billing: 'free' });
    await reportSubscription(billing, 365);
    billing.scenario = 'unreachable';

    await resumeApp(now);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  },
);

it('restores Pro when the store is reachable again', async () => {
  const { billing } = await renderSettings({ billing: 'free' });
  await reportSubscription(billing, 1);
  billing.scenario = 'unreachable';
  await resumeApp('2027-02-01T12:00');
  billing.scenario = 'pro';

  await reportSubscription(billing, 345);

  expect(screen.getByText(ACTIVE_TITLE)).toBeOnTheScreen();
});

it('ends Pro immediately when the store reports the expiry', async () => {
  const { billing } = await renderSettings({ billing: 'pro' });

  await reportSubscription(billing, -1);

  expect(screen.getByText(EXPIRED_TITLE)).toBeOnTheScreen();
});

it('keeps Pro during the store’s own billing grace period', async () => {
  const { billing } = await renderSettings({ billing: 'free' });
  jest
    .spyOn(billing, 'getEntitlement')
    .mockResolvedValue({ ...createSubscription(-10), pro: true });

  await resumeApp();

  expect(screen.getByText('Your subscription is active.')).toBeOnTheScreen();
});

it('ignores a response that was requested before a purchase', async () => {
  const { billing } = await renderSettings({ billing: 'free' });
  let resolveQuery;
  jest
    .spyOn(billing, 'getEntitlement')
    .mockReturnValueOnce(new Promise(resolve => (resolveQuery = resolve)));
  await resumeApp();
  await pressButton('Upgrade to Pro');
  await pressButton('Subscribe');

  await act(async () => resolveQuery(NO_ENTITLEMENT));

  expect(screen.getByText(ACTIVE_TITLE)).toBeOnTheScreen();
});
