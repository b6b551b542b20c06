import { useCallback } from 'react';
import { applyOfflineGrace } from '../../domain/billing/entitlement';
import { applyTimeout } from '../../services/applyTimeout';
import { STORE_TIMEOUT_MS } from '../../services/billing';
import { useServices } from '../../services/ServicesContext';
import { useStores } from '../../stores/StoresContext';

/** Returns a function that queries the store and updates the cached entitlement. It never rejects. */
export function useEntitlementCheck(): () => Promise<void> {
  const { billing } = useServices();
  const entitlementCache = useStores().billing;

  return useCallback(async () => {
    const requestedAt = new Date().toISOString();
    const initialEntitlement = entitlementCache.getState().entitlement;
    const response = await applyTimeout(
      billing.getEntitlement(),
      STORE_TIMEOUT_MS,
    ).catch(() => null);

    // A purchase or a later query can finish while this one is in flight.
    const { entitlement } = entitlementCache.getState();
    const isStale =
      entitlement !== null &&
      entitlement !== initialEntitlement &&
      entitlement.lastCheckedAt > requestedAt;
    if (isStale) {
      return;
    }

    if (response) {
      entitlementCache.setState({
        entitlement: { ...response, lastCheckedAt: requestedAt },
      });
    } else if (entitlement) {
      entitlementCache.setState({
        entitlement: applyOfflineGrace(entitlement, new Date()),
      });
    }
  }, [billing, entitlementCache]);
}
