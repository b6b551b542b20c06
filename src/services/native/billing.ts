import { addYears } from 'date-fns/addYears';
import { differenceInYears } from 'date-fns/differenceInYears';
import type { StoreEntitlement } from '../../domain/billing/types';
import { BillingError, type BillingService } from '../billing';
import type { DeviceService } from '../device';
import type { Spec, SubscriptionState } from './specs/NativeBilling';

const PRODUCT_ID = 'app.secondsupper.pro.annual';

const STORE_URLS = {
  ios: {
    managementUrl: 'https://apps.apple.com/account/subscriptions',
    termsUrl:
      'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  },
  android: {
    managementUrl: `https://play.google.com/store/account/subscriptions?sku=${PRODUCT_ID}&package=app.secondsupper`,
    termsUrl: 'https://play.google.com/about/play-terms/',
  },
};

/** Google Play gives an app no expiry, so the purchase's next anniversary is the estimate. */
function getExpiryDate(state: SubscriptionState): Date | null {
  if (state.purchasedAtMs !== undefined) {
    const elapsedYears = differenceInYears(Date.now(), state.purchasedAtMs);
    return addYears(state.purchasedAtMs, elapsedYears + 1);
  }
  return state.expiresAtMs === undefined ? null : new Date(state.expiresAtMs);
}

function toEntitlement(state: SubscriptionState): StoreEntitlement {
  return {
    pro: state.isActive,
    expiresAt: getExpiryDate(state)?.toISOString() ?? null,
    isPending: state.isPending,
  };
}

function throwBillingError({
  code,
  message,
}: Error & { code?: string }): never {
  throw new BillingError(
    code === 'refused' || code === 'unavailable' ? code : 'unreachable',
    message,
  );
}

export function createBillingService(
  nativeBilling: Spec,
  platform: DeviceService['platform'],
): BillingService {
  return {
    ...STORE_URLS[platform],
    getAnnualProduct: () =>
      nativeBilling
        .getPrice(PRODUCT_ID)
        .then(price => ({ price }), throwBillingError),
    purchase: () =>
      nativeBilling
        .purchaseSubscription(PRODUCT_ID)
        .then(toEntitlement, throwBillingError),
    restore: () =>
      nativeBilling
        .restoreSubscription(PRODUCT_ID)
        .then(toEntitlement, throwBillingError),
    getEntitlement: () =>
      nativeBilling
        .getSubscriptionState(PRODUCT_ID)
        .then(toEntitlement, throwBillingError),
    addPurchaseListener(listener) {
      const subscription = nativeBilling.onPurchaseChanged(listener);
      return () => subscription.remove();
    },
  };
}
