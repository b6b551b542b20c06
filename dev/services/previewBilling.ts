import type { BillingService } from '../../src/services/billing';
import { createFakeBillingService } from '../billing.fake';
import { getPreviewOption } from '../previewOptions';

const PURCHASE_KEY = 'previewPurchase';

/** The fake store. Like a real one it remembers a purchase across reloads, until the browser tab closes. */
export function createPreviewBilling(): BillingService {
  const scenario = getPreviewOption('billing');
  const hasPurchase =
    scenario === 'free' && sessionStorage.getItem(PURCHASE_KEY) === 'true';
  const store = createFakeBillingService(hasPurchase ? 'pro' : scenario);
  return {
    ...store,
    async purchase() {
      const entitlement = await store.purchase();
      sessionStorage.setItem(PURCHASE_KEY, String(entitlement.pro));
      return entitlement;
    },
  };
}
