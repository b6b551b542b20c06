/** The subscription state that the app store reports. */
export interface StoreEntitlement {
  pro: boolean;
  /** ISO timestamp. On Android it is an estimate for the offline rule and is never displayed. */
  expiresAt: string | null;
  /** Whether a purchase awaits approval or payment. */
  isPending: boolean;
}

/** The cached result of the last successful store query. */
export interface Entitlement extends StoreEntitlement {
  lastCheckedAt: string;
}

export interface AnnualProduct {
  /** Formatted by the store, such as `£9.99`. */
  price: string;
}
