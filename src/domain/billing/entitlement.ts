import { addDays } from 'date-fns/addDays';
import type { Entitlement } from './types';

const OFFLINE_GRACE_DAYS = 7;

export type SubscriptionStatus = 'active' | 'pending' | 'expired' | 'free';

export function getSubscriptionStatus(
  entitlement: Entitlement | null,
): SubscriptionStatus {
  if (entitlement?.pro) {
    return 'active';
  }
  if (entitlement?.isPending) {
    return 'pending';
  }
  return entitlement?.expiresAt ? 'expired' : 'free';
}

/**
 * Returns the entitlement that applies at `now` when the store is unreachable. It loses `pro`
 * OFFLINE_GRACE_DAYS after `expiresAt`, or after `lastCheckedAt` if the store gave no expiry.
 */
export function applyOfflineGrace(
  entitlement: Entitlement,
  now: Date,
): Entitlement {
  const deadline = addDays(
    entitlement.expiresAt ?? entitlement.lastCheckedAt,
    OFFLINE_GRACE_DAYS,
  );
  return entitlement.pro && now > deadline
    ? { ...entitlement, pro: false }
    : entitlement;
}
