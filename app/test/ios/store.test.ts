import { afterEach, expect, it, jest } from '@jest/globals';
import { launch } from './launch';
import { completePurchase } from './standIns/expoModules';
import { phone } from './standIns/phone';

async function storeWith(state: Partial<typeof phone.store>) {
  const { store } = await launch();
  Object.assign(phone.store, state);
  return store!;
}

afterEach(() => void jest.useRealTimers());

it('finishes every purchase, also one that arrives while no screen listens', async () => {
  await (await storeWith({})).purchase();
  completePurchase();
  expect(phone.store.unfinished.size).toBe(0);
});

it("vouches for Pro offline from the device's own copy", async () => {
  const store = await storeWith({ ownsPro: true, isReachable: false });
  expect(await store.entitlement()).toMatchObject({ isPro: true });
});

it("does not take Pro away offline when the device's copy is empty", async () => {
  const store = await storeWith({ ownsPro: true, isReachable: false, remembersOffline: false });
  await expect(store.entitlement()).rejects.toThrow('Store unavailable, try later.');
});

it('asks for a sign-in, and does not blame the store, when the sign-in of Restore is dismissed', async () => {
  const store = await storeWith({});
  phone.answer = 'decline';
  await expect(store.restore()).rejects.toThrow('Sign in to your Apple Account to restore purchases.');
});

it.each(['product', 'purchase', 'restore', 'entitlement'] as const)(
  'gives up on %s when the store never answers',
  async (call) => {
    const store = await storeWith({ isSlow: true });
    jest.useFakeTimers();
    const refusal = expect(store[call]()).rejects.toThrow('Store unavailable, try later.');
    await jest.advanceTimersByTimeAsync(20_000);
    await refusal;
  },
);
