import type { components } from '@/api/schema';

export type PlanId = components['schemas']['Plan'];

export interface Plan {
  id: PlanId;
  /** The price of one period in major units of `currencyCode`, such as 3.99. */
  price: number;
  currencyCode: string;
}

export type Purchase = components['schemas']['ReceiptRequest'];

export type PurchaseResult =
  { status: 'purchased'; purchase: Purchase } | { status: 'canceled' } | { status: 'failed' };

/** The app stores' billing. `plans` and `restore` reject when the store is unavailable. */
export interface Billing {
  plans(): Promise<Plan[]>;
  buy(plan: PlanId): Promise<PurchaseResult>;
  /** Returns null if the store account has no subscription. */
  restore(): Promise<Purchase | null>;
}
