import { Platform } from 'react-native';

import type { Billing, Plan, Purchase } from '@/services';

import type { FakeDevice } from './device';

const PLANS: Plan[] = [
  { id: 'yearly', price: 23.99, currencyCode: 'USD' },
  { id: 'monthly', price: 3.99, currencyCode: 'USD' },
];

/** Issues receipts that only the development server and the in-memory API accept. */
export function createFakeBilling(device: FakeDevice, generateUuid: () => string): Billing {
  function resolveIfAvailable<Result>(result: Result): Promise<Result> {
    return device.getState().isStoreAvailable
      ? Promise.resolve(result)
      : Promise.reject(new Error('The store did not respond: isStoreAvailable is false.'));
  }

  return {
    plans: () => resolveIfAvailable(PLANS),
    buy: (plan) => {
      const status = device.getState().purchaseStatus;
      if (status !== 'purchased') {
        return Promise.resolve({ status });
      }
      const purchase: Purchase = {
        store: Platform.OS === 'android' ? 'google_play' : 'app_store',
        receipt: `fake:${plan}:active:${generateUuid()}`,
      };
      device.setState({ ownedPurchase: purchase });
      return Promise.resolve({ status, purchase });
    },
    restore: () => resolveIfAvailable(device.getState().ownedPurchase),
  };
}
