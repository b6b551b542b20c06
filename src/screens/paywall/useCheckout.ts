import { useMutation, useQuery } from '@tanstack/react-query';
import type { StoreEntitlement } from '../../domain/billing/types';
import { QUERY_SCOPES } from '../../hooks/database/queryScopes';
import { useEntitlement } from '../../hooks/billing/useEntitlement';
import { useEntitlementCheck } from '../../hooks/billing/useEntitlementCheck';
import { applyTimeout } from '../../services/applyTimeout';
import {
  BillingError,
  type BillingErrorCode,
  STORE_TIMEOUT_MS,
} from '../../services/billing';
import { useServices } from '../../services/ServicesContext';
import { useStores } from '../../stores/StoresContext';

type StoreOperation = 'purchase' | 'restore';

/** Why the user does not have Pro yet. */
export type CheckoutIssue = BillingErrorCode | 'pending' | 'nothingToRestore';

export interface Checkout {
  /** Undefined while loading and after a failure to load. */
  price: string | undefined;
  isLoadingPrice: boolean;
  runningOperation: StoreOperation | null;
  issue: CheckoutIssue | null;
  /** Never rejects: a failure becomes `issue`. */
  runOperation(operation: StoreOperation): Promise<unknown>;
  retryStore(): void;
}

function getErrorCode(error: unknown): BillingErrorCode {
  return error instanceof BillingError ? error.code : 'unreachable';
}

function findIssue(
  { pro, isPending }: StoreEntitlement,
  operation: StoreOperation,
): CheckoutIssue | null {
  if (pro) {
    return null;
  }
  if (isPending) {
    return 'pending';
  }
  return operation === 'restore' ? 'nothingToRestore' : 'refused';
}

export function useCheckout(): Checkout {
  const { billing } = useServices();
  const entitlementCache = useStores().billing;
  const checkEntitlement = useEntitlementCheck();
  const cachedIssue = useEntitlement()?.isPending ? 'pending' : null;

  // The price follows the store account, so each visit loads it again.
  const productQuery = useQuery({
    queryKey: [QUERY_SCOPES.annualProduct],
    queryFn: () => applyTimeout(billing.getAnnualProduct(), STORE_TIMEOUT_MS),
    gcTime: 0,
  });
  const priceIssue = productQuery.isError
    ? getErrorCode(productQuery.error)
    : null;

  const mutation = useMutation({
    mutationFn: (operation: StoreOperation) =>
      billing[operation]().then(response => {
        const lastCheckedAt = new Date().toISOString();
        entitlementCache.setState({
          entitlement: { ...response, lastCheckedAt },
        });
        return findIssue(response, operation);
      }, getErrorCode),
  });

  return {
    price: productQuery.data?.price,
    isLoadingPrice: productQuery.isPending,
    runningOperation: mutation.isPending ? mutation.variables : null,
    issue: mutation.data ?? priceIssue ?? cachedIssue,
    runOperation: mutation.mutateAsync,
    retryStore() {
      mutation.reset();
      productQuery.refetch();
      checkEntitlement();
    },
  };
}
