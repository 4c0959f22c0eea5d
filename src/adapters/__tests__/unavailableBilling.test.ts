import { unavailableBilling } from '../unavailableBilling';

it.each(['getProducts', 'restore', 'getEntitlement'] as const)(
  'rejects %s, so that no cached entitlement changes',
  async (methodName) => {
    await expect(unavailableBilling[methodName]()).rejects.toThrow('unavailable');
  },
);

it('answers a purchase with unavailable', async () => {
  expect(await unavailableBilling.purchase('lifetime')).toEqual({ status: 'unavailable' });
});
