import { BillingError } from '../services/billing';

const STORE_TIMEOUT_MS = 20_000;

/** Rejects as `unreachable` after STORE_TIMEOUT_MS. Not for a `request` that waits for the user. */
export function applyStoreTimeout<Result>(
  request: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      const message = `The store did not respond within ${STORE_TIMEOUT_MS} ms`;
      reject(new BillingError('unreachable', message));
    }, STORE_TIMEOUT_MS);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
