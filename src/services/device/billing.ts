import type { Billing } from '../billing';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new Error('Store billing is unavailable: the app has no store adapter.'));
}

/** The app includes no billing library, so the Paywall reports that the store is unavailable. */
export const billing: Billing = {
  plans: rejectAsUnavailable,
  buy: () => Promise.resolve({ status: 'failed' }),
  restore: rejectAsUnavailable,
};
