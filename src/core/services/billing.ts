export interface Entitlement {
  active: boolean;
  /** Epoch milliseconds. */
  checkedAt: number;
}

export type PurchaseResult =
  | ({ outcome: "purchased" } & Entitlement)
  | { outcome: "pending" }
  | { outcome: "cancelled" };

/** Every method rejects when the store is unreachable or refuses. */
export interface Billing {
  /** The localized price of the premium product. */
  getPrice(): Promise<string>;
  buy(): Promise<PurchaseResult>;
  /** Can ask the user to sign in to the store. */
  restore(): Promise<Entitlement>;
  /** Shows no user interface. */
  isPremiumActive(): Promise<Entitlement>;
  /**
   * Reports changes made outside `buy`, such as a pending purchase that
   * completes or a refund. Returns the unsubscribe function.
   */
  subscribe(listener: (entitlement: Entitlement) => void): () => void;
}
