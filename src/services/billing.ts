import type { AnnualProduct, StoreEntitlement } from '../domain/billing/types';

/** Applies to store requests that do not wait for the user. */
export const STORE_TIMEOUT_MS = 20_000;

/**
 * `unreachable`: no connection to the store. `refused`: cancelled or declined.
 * `unavailable`: the store cannot sell the product on this device or account.
 */
export type BillingErrorCode = 'unreachable' | 'refused' | 'unavailable';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode, message: string) {
    super(message);
    this.name = 'BillingError';
    this.code = code;
  }
}

/** The app store's billing. Every method rejects with a `BillingError`. */
export interface BillingService {
  getAnnualProduct(): Promise<AnnualProduct>;
  purchase(): Promise<StoreEntitlement>;
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
  /** Calls `listener` when a purchase changes outside a call. Returns the unsubscribe function. */
  addPurchaseListener(listener: () => void): () => void;
  /** The store's page for changing or cancelling the subscription. */
  managementUrl: string;
  /** The store's terms of use. */
  termsUrl: string;
}
