import { act } from '@testing-library/react-native';
import {
  createSubscription,
  type FakeBillingService,
} from '../dev/billing.fake';
import { type AppOptions, renderApp } from './renderApp';
import { advanceTime, openTab, pressButton } from './userActions';

export const PAYWALL_TITLE = 'Plan the week in one tap';

export async function chooseWeekTool(title: string) {
  await openTab('Week');
  await pressButton('Week menu');
  await pressButton(new RegExp(`^${title}`));
}

export async function openProTool(title: string) {
  await openTab('Settings');
  await pressButton(new RegExp(`^${title}`));
}

/** Launches the app, by default as a subscriber, and opens the Pro tool named `title`. */
export async function renderProTool(title: string, options?: AppOptions) {
  const services = await renderApp({ billing: 'pro', ...options });
  await openProTool(title);
  return services;
}

/** Makes the store report a subscription that ends in `dayCount` days, or has ended if that is negative. */
export async function reportSubscription(
  billing: FakeBillingService,
  dayCount: number,
) {
  await act(async () => billing.setEntitlement(createSubscription(dayCount)));
  await advanceTime();
}
