import type { BillingService } from '../../src/services/billing';
import {
  type BillingScenario,
  createFakeBillingService,
} from '../billing.fake';
import { getPreviewOption } from '../previewOptions';

const PURCHASE_KEY = 'previewPurchase';

/** The fake store. Like a real one it remembers a purchase across reloads, until the browser tab closes. */
export function createPreviewBilling(): BillingService {
  const storesByScenario: Partial<Record<BillingScenario, BillingService>> = {};

  function getStore(): BillingService {
    const scenario = getPreviewOption('billing');
    const hasPurchase =
      scenario === 'free' && sessionStorage.getItem(PURCHASE_KEY) === 'true';
    return (storesByScenario[scenario] ??= createFakeBillingService(
      hasPurchase ? 'pro' : scenario,
    ));
  }

  return {
    ...getStore(),
    getAnnualProduct: () => getStore().getAnnualProduct(),
    getEntitlement: () => getStore().getEntitlement(),
    restore: () => getStore().restore(),
    async purchase() {
      const entitlement = await getStore().purchase();
      sessionStorage.setItem(PURCHASE_KEY, String(entitlement.pro));
      return entitlement;
    },
  };
}
