import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from 'react-native';

export type SubscriptionState = {
  isActive: boolean;
  isPending: boolean;
  /** App Store only: the end of the paid period or of its grace period. */
  expiresAtMs?: number;
  /** Google Play only: the time of the first purchase. */
  purchasedAtMs?: number;
};

/** StoreKit 2 and Play Billing. The `code` of a rejection is a `BillingErrorCode`. */
export interface Spec extends TurboModule {
  /** Returns the recurring price, formatted by the store. */
  getPrice(productId: string): Promise<string>;
  purchaseSubscription(productId: string): Promise<SubscriptionState>;
  restoreSubscription(productId: string): Promise<SubscriptionState>;
  getSubscriptionState(productId: string): Promise<SubscriptionState>;
  readonly onPurchaseChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
