import { billing } from '@/services/device/billing';

test('plans reports that the store is unavailable', async () => {
  await expect(billing.plans()).rejects.toThrow('unavailable');
});

test('buy never returns a receipt', async () => {
  expect(await billing.buy('yearly')).toEqual({ status: 'failed' });
});
