import { useCallback } from 'react';
import { applyOfflineGrace } from '../domain/billing/entitlement';
import { useServices } from '../services/ServicesContext';
import { useStores } from '../stores/StoresContext';
import { applyStoreTimeout } from './applyStoreTimeout';

/** Returns a function that queries the store and updates the cached entitlement. It never rejects. */
export function useEntitlementCheck(): () => Promise<void> {
  const { billing } = useServices();
  const cache = useStores().billing;

  return useCallback(async () => {
    const requestedAt = new Date().toISOString();
    const initialEntitlement = cache.getState().entitlement;
    const response = await applyStoreTimeout(billing.getEntitlement()).catch(
      () => null,
    );

    // A purchase or a later query can finish while this one is in flight.
    const { entitlement } = cache.getState();
    const isStale =
      entitlement !== null &&
      entitlement !== initialEntitlement &&
      entitlement.lastCheckedAt > requestedAt;
    if (isStale) {
      return;
    }

    if (response) {
      cache.setState({
        entitlement: { ...response, lastCheckedAt: requestedAt },
      });
    } else if (entitlement) {
      cache.setState({
        entitlement: applyOfflineGrace(entitlement, new Date()),
      });
    }
  }, [billing, cache]);
}
