export interface BillingPlan {
  id: string;
  period: 'monthly' | 'yearly';
  /** As the store formats it for this learner, such as "$14.99". */
  price: string;
}

/** What the store believes. Only the backend's verdict on the receipt unlocks anything. */
export interface StoreEntitlement {
  planId: string;
  expiresAt: string;
  receipt: string;
}

export interface Billing {
  getPlans(): Promise<BillingPlan[]>;
  /** Resolves to null when the learner cancels, and rejects when the payment fails. */
  purchase(planId: string): Promise<StoreEntitlement | null>;
  restore(): Promise<StoreEntitlement | null>;
  currentEntitlement(): Promise<StoreEntitlement | null>;
}
