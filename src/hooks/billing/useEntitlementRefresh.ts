import { useEffect } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useEntitlementCheck } from './useEntitlementCheck';
import { useForegroundEffect } from '../useForegroundEffect';

/** Queries the store at launch, on returning to the foreground and when a purchase changes. */
export function useEntitlementRefresh(): void {
  const { billing } = useServices();
  const checkEntitlement = useEntitlementCheck();

  useForegroundEffect(checkEntitlement);
  useEffect(
    () => billing.addPurchaseListener(checkEntitlement),
    [billing, checkEntitlement],
  );
}
