import { applyOfflineGrace, getSubscriptionStatus } from './entitlement';

const ENTITLEMENT = {
  pro: true,
  isPending: false,
  expiresAt: '2027-01-05T12:00:00.000Z',
  lastCheckedAt: '2026-06-01T12:00:00.000Z',
};

describe('applyOfflineGrace', () => {
  it.each([
    ['2027-01-05T11:59:59.999Z', true],
    ['2027-01-05T12:00:00.001Z', true],
    ['2027-01-12T12:00:00.000Z', true],
    ['2027-01-12T12:00:00.001Z', false],
  ])('at %s sets pro to %s', (now, expectedPro) => {
    expect(applyOfflineGrace(ENTITLEMENT, new Date(now)).pro).toBe(expectedPro);
  });

  it.each([
    ['2026-06-08T12:00:00.000Z', true],
    ['2026-06-08T12:00:00.001Z', false],
  ])('without expiresAt, at %s sets pro to %s', (now, expectedPro) => {
    const entitlement = { ...ENTITLEMENT, expiresAt: null };

    expect(applyOfflineGrace(entitlement, new Date(now)).pro).toBe(expectedPro);
  });

  it('does not grant a subscription that the store has ended', () => {
    const entitlement = { ...ENTITLEMENT, pro: false };

    expect(applyOfflineGrace(entitlement, new Date('2027-01-06')).pro).toBe(
      false,
    );
  });
});

describe('getSubscriptionStatus', () => {
  it.each([
    ['free', null],
    ['free', { ...ENTITLEMENT, pro: false, expiresAt: null }],
    ['active', ENTITLEMENT],
    ['pending', { ...ENTITLEMENT, pro: false, isPending: true }],
    ['expired', { ...ENTITLEMENT, pro: false }],
  ])('returns %s for %j', (expectedStatus, entitlement) => {
    expect(getSubscriptionStatus(entitlement)).toBe(expectedStatus);
  });
});
