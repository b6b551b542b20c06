import { BillingError } from '../billing';
import { createBillingService } from './billing';

function getEntitlement(state) {
  const nativeBilling = {
    getSubscriptionState: async () => ({ isPending: false, ...state }),
  };
  return createBillingService(nativeBilling, 'ios').getEntitlement();
}

afterEach(() => {
  jest.useRealTimers();
});

it('uses the expiry that the App Store reports', async () => {
  const expiresAt = '2028-01-09T12:00:00.000Z';

  const entitlement = await getEntitlement({
    isActive: true,
    expiresAtMs: Date.parse(expiresAt),
  });

  expect(entitlement).toEqual({ pro: true, expiresAt, isPending: false });
});

it.each([
  ['2025-03-01T12:00', '2026-03-01T12:00'],
  ['2027-03-01T11:59', '2027-03-01T12:00'],
  ['2027-03-01T12:01', '2028-03-01T12:00'],
])(
  'estimates at %s that a Google Play subscription expires at %s',
  async (now, expectedExpiry) => {
    jest.useFakeTimers({ now: new Date(now) });

    const { expiresAt } = await getEntitlement({
      isActive: true,
      purchasedAtMs: Date.parse('2025-03-01T12:00'),
    });

    expect(expiresAt).toBe(new Date(expectedExpiry).toISOString());
  },
);

it('grants nothing for a pending purchase', async () => {
  const entitlement = await getEntitlement({
    isActive: false,
    isPending: true,
  });

  expect(entitlement).toEqual({ pro: false, expiresAt: null, isPending: true });
});

it.each([
  ['refused', 'refused'],
  ['unavailable', 'unavailable'],
  ['unreachable', 'unreachable'],
  ['EUNSPECIFIED', 'unreachable'],
])('maps the native code %s to %s', async (code, expectedCode) => {
  const nativeBilling = {
    purchaseSubscription: () =>
      Promise.reject(Object.assign(new Error('Purchase failed'), { code })),
  };

  const purchase = createBillingService(nativeBilling, 'android').purchase();

  await expect(purchase).rejects.toBeInstanceOf(BillingError);
  await expect(purchase).rejects.toHaveProperty('code', expectedCode);
});
