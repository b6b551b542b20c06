import { addDays } from 'date-fns/addDays';
import { isPast } from 'date-fns/isPast';
import type { StoreEntitlement } from '../src/domain/billing/types';
import { BillingError, type BillingService } from '../src/services/billing';

export type BillingScenario =
  'free' | 'pro' | 'slow' | 'unreachable' | 'refused' | 'pending' | 'expired';

export interface FakeBillingService extends BillingService {
  scenario: BillingScenario;
  /** The delay of every call in the `slow` scenario. */
  delayMs: number;
  /** Changes the store's record and notifies the listeners, as an approval or a refund does. */
  setEntitlement(entitlement: StoreEntitlement): void;
}

export const NO_ENTITLEMENT: StoreEntitlement = {
  pro: false,
  expiresAt: null,
  isPending: false,
};

/** Returns a subscription that expires in `dayCount` days, or has expired if `dayCount` is negative. */
export function createSubscription(dayCount: number): StoreEntitlement {
  return {
    pro: dayCount > 0,
    expiresAt: addDays(new Date(), dayCount).toISOString(),
    isPending: false,
  };
}

function createInitialEntitlement(scenario: BillingScenario): StoreEntitlement {
  if (scenario === 'pro') {
    return createSubscription(365);
  }
  return scenario === 'expired' ? createSubscription(-30) : NO_ENTITLEMENT;
}

/** An in-memory app store for the preview and the tests. */
export function createFakeBillingService(
  scenario: BillingScenario = 'free',
): FakeBillingService {
  let entitlement: StoreEntitlement | undefined;
  const listeners = new Set<() => void>();

  async function connectToStore(): Promise<void> {
    if (service.scenario === 'slow') {
      await new Promise<void>(resolve => setTimeout(resolve, service.delayMs));
    }
    if (service.scenario === 'unreachable') {
      throw new BillingError('unreachable', 'Network request failed');
    }
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    await connectToStore();
    // Created on first use, because a test sets its clock after creating the store.
    entitlement ??= createInitialEntitlement(scenario);
    const { expiresAt } = entitlement;
    return expiresAt !== null && isPast(expiresAt)
      ? { ...entitlement, pro: false }
      : entitlement;
  }

  const service: FakeBillingService = {
    scenario,
    delayMs: 4000,
    managementUrl: 'https://apps.apple.com/account/subscriptions',
    termsUrl:
      'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
    getEntitlement,
    restore: getEntitlement,
    async getAnnualProduct() {
      await connectToStore();
      return { price: '£9.99' };
    },
    async purchase() {
      await connectToStore();
      if (service.scenario === 'refused') {
        throw new BillingError('refused', 'The purchase was cancelled');
      }
      entitlement =
        service.scenario === 'pending'
          ? { ...NO_ENTITLEMENT, isPending: true }
          : createSubscription(365);
      return entitlement;
    },
    addPurchaseListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setEntitlement(newEntitlement) {
      entitlement = newEntitlement;
      listeners.forEach(listener => listener());
    },
  };
  return service;
}
