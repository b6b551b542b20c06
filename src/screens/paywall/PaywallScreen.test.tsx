import { screen } from '@testing-library/react-native';
import { createSubscription } from '../../../dev/billing.fake';
import {
  PAYWALL_TITLE,
  renderProTool,
  reportSubscription,
} from '../../../test/proActions';
import { renderSettings } from '../../../test/settingsActions';
import { advanceTime, pressButton } from '../../../test/userActions';
import { BillingError } from '../../services/billing';

/** Text of the screen that the gated action opens. */
const UNLOCKED_TEXT = 'No past weeks yet';

function renderPaywall(options = {}) {
  return renderProTool('Week history', { billing: 'free', ...options });
}

function getSubscribeButton() {
  return screen.getByRole('button', { name: 'Subscribe' });
}

it('displays the store’s price and the renewal terms', async () => {
  await renderPaywall();

  expect(screen.getByText('£9.99')).toBeOnTheScreen();
  expect(screen.getByText(/Auto-renews yearly/)).toBeOnTheScreen();
});

describe('slow store', () => {
  it('displays a spinner and disables Subscribe while the price loads', async () => {
    await renderPaywall({ billing: 'slow' });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(getSubscribeButton()).toBeDisabled();
  });

  it('disables Subscribe and Restore during a purchase', async () => {
    const { billing } = await renderPaywall();
    billing.scenario = 'slow';

    await pressButton('Subscribe');

    expect(getSubscribeButton()).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
  });

  it('grants Pro without the action when the purchase finishes after Close', async () => {
    const { billing } = await renderPaywall();
    billing.scenario = 'slow';
    await pressButton('Subscribe');

    await pressButton('Close');
    await advanceTime(billing.delayMs);

    expect(
      screen.getByRole('button', { name: 'Manage subscription' }),
    ).toBeOnTheScreen();
    expect(screen.queryByText(UNLOCKED_TEXT)).not.toBeOnTheScreen();
  });

  it('reports a store that never responds as unreachable', async () => {
    await renderPaywall({
      configureServices: ({ billing }) =>
        jest
          .spyOn(billing, 'getAnnualProduct')
          .mockReturnValue(new Promise(() => {})),
    });

    await advanceTime(20_000);

    expect(screen.getByText('Store unreachable.')).toBeOnTheScreen();
  });
});

describe('unreachable store', () => {
  it('loads the price on retry', async () => {
    const { billing } = await renderPaywall({ billing: 'unreachable' });
    expect(screen.getByText('Store unreachable.')).toBeOnTheScreen();
    billing.scenario = 'free';

    await pressButton('Try again');

    expect(getSubscribeButton()).toBeEnabled();
    expect(screen.queryByText('Store unreachable.')).not.toBeOnTheScreen();
  });

  it.each(['Subscribe', 'Restore'])(
    'reports a connection lost before %s',
    async label => {
      const { billing } = await renderPaywall();
      billing.scenario = 'unreachable';

      await pressButton(label);

      expect(screen.getByText('Store unreachable.')).toBeOnTheScreen();
    },
  );

  it('finds an existing subscription on retry', async () => {
    const { billing } = await renderPaywall({
      billing: 'pro',
      configureServices(services) {
        services.billing.scenario = 'unreachable';
      },
    });
    billing.scenario = 'pro';

    await pressButton('Try again');

    expect(screen.getByText(UNLOCKED_TEXT)).toBeOnTheScreen();
  });
});

it('explains a store that cannot sell the product', async () => {
  await renderPaywall({
    configureServices: ({ billing }) =>
      jest
        .spyOn(billing, 'getAnnualProduct')
        .mockRejectedValue(
          new BillingError('unavailable', 'BILLING_UNAVAILABLE'),
        ),
  });

  expect(screen.getByText('Pro can’t be bought right now.')).toBeOnTheScreen();
});

it('stays open after a refused purchase', async () => {
  await renderPaywall({ billing: 'refused' });

  await pressButton('Subscribe');

  expect(screen.getByText('That didn’t go through.')).toBeOnTheScreen();
  expect(getSubscribeButton()).toBeEnabled();
});

it('stays open when the purchase returns an expired subscription', async () => {
  const { billing } = await renderPaywall();
  jest.spyOn(billing, 'purchase').mockResolvedValue(createSubscription(-1));

  await pressButton('Subscribe');

  expect(billing.purchase).toHaveBeenCalledTimes(1);
  expect(screen.getByText(PAYWALL_TITLE)).toBeOnTheScreen();
});

describe('pending purchase', () => {
  it('displays the pending state and prevents a second purchase', async () => {
    await renderPaywall({ billing: 'pending' });

    await pressButton('Subscribe');

    expect(screen.getByText('Purchase pending.')).toBeOnTheScreen();
    expect(getSubscribeButton()).toBeDisabled();
  });

  it('runs the action on approval', async () => {
    const { billing } = await renderPaywall({ billing: 'pending' });
    await pressButton('Subscribe');

    await reportSubscription(billing, 365);

    expect(screen.getByText(UNLOCKED_TEXT)).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  it('runs the action when the store has a subscription', async () => {
    const { billing } = await renderPaywall();
    jest.spyOn(billing, 'restore').mockResolvedValue(createSubscription(100));

    await pressButton('Restore');

    expect(screen.getByText(UNLOCKED_TEXT)).toBeOnTheScreen();
  });

  it.each(['free', 'expired'])(
    'finds nothing for a %s account',
    async billing => {
      await renderPaywall({ billing });

      await pressButton('Restore');

      expect(screen.getByText('Nothing to restore.')).toBeOnTheScreen();
    },
  );
});

it('offers a subscriber no second purchase', async () => {
  await renderSettings({ billing: 'pro' });

  await pressButton('See what’s included');

  expect(screen.getByText('You’re subscribed.')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: 'Subscribe' }),
  ).not.toBeOnTheScreen();
});

it('opens the store’s terms', async () => {
  const { billing, device } = await renderPaywall();

  await pressButton('Terms');

  expect(device.openUrl).toHaveBeenCalledWith(billing.termsUrl);
});

it('reports a link that cannot be opened', async () => {
  const { device } = await renderPaywall();
  device.openUrl.mockRejectedValue(new Error('No activity found'));

  await pressButton('Terms');

  expect(screen.getByText('We couldn’t open that page')).toBeOnTheScreen();
});

it('keeps the action after navigating to Privacy and back', async () => {
  await renderPaywall();
  await pressButton('Privacy');
  await pressButton('Back');

  await pressButton('Subscribe');

  expect(screen.getByText(UNLOCKED_TEXT)).toBeOnTheScreen();
});

it('discards the action on Close', async () => {
  await renderPaywall();
  await pressButton('Close');

  await pressButton('Upgrade to Pro');
  await pressButton('Subscribe');

  expect(screen.getByText('Welcome to Pro')).toBeOnTheScreen();
  expect(screen.queryByText(UNLOCKED_TEXT)).not.toBeOnTheScreen();
});
