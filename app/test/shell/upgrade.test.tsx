import { expect, it } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { currentRoute, press, renderApp } from '../support/renderApp';

const UNAVAILABLE = 'Store unavailable, try later.';

async function openUpgrade() {
  const { platform, restart } = await renderApp({ tier: 'free' });
  await press(/^Free plan/);
  await screen.findByRole('button', { name: 'Buy for $9.99' });
  return { store: platform.store!, restart };
}

async function expectPro() {
  expect(await screen.findByText('Active')).toBeTruthy();
  expect(currentRoute()).toBe('Home');
}

it('keeps a purchase while the store is unreachable, and drops it after a refund', async () => {
  const { store, restart } = await openUpgrade();
  await press(/^Buy/);
  await expectPro();

  Object.assign(store, { ownsPro: false, isReachable: false });
  await restart();
  await expectPro();

  store.isReachable = true;
  await restart();
  expect(await screen.findByText('Free plan')).toBeTruthy();
});

it('says that the store is unavailable when buying offline, and tries again', async () => {
  const { store } = await openUpgrade();
  store.isReachable = false;
  await press(/^Buy/);
  expect(await screen.findByText(UNAVAILABLE)).toBeTruthy();
  store.isReachable = true;
  await press('Try again');
  await expectPro();
});

it('asks for the price again without buying', async () => {
  const store = (await renderApp({ tier: 'free' })).platform.store!;
  store.isReachable = false;
  await press(/^Free plan/);
  await screen.findByText(UNAVAILABLE);
  store.isReachable = true;
  await press('Try again');
  expect(await screen.findByRole('button', { name: 'Buy for $9.99' })).toBeTruthy();
  expect(store.ownsPro).toBe(false);
});

it('treats a cancelled purchase as no error', async () => {
  const { store } = await openUpgrade();
  store.nextPurchase = 'cancelled';
  await press(/^Buy/);
  await screen.findByRole('button', { name: /^Buy/, disabled: false });
  expect(screen.queryByRole('alert')).toBeNull();
  await press('Close');
  expect(screen.getByText('Free plan')).toBeTruthy();
});

it('unlocks Pro when a pending purchase is approved', async () => {
  const { store } = await openUpgrade();
  store.nextPurchase = 'pending';
  await press(/^Buy/);
  expect(await screen.findByText(/waiting for approval/)).toBeTruthy();
  await act(async () => store.approve());
  await expectPro();
});

it('restores a purchase, or says that there is none', async () => {
  const { store } = await openUpgrade();
  await press('Restore purchases');
  expect(await screen.findByText(/No purchase of Pro was found/)).toBeTruthy();
  store.ownsPro = true;
  await press('Restore purchases');
  await expectPro();
});

it('speaks of no plan on a computer', async () => {
  await renderApp({ tier: 'computer' });
  await screen.findByText('Pictures · 0 photos');
  expect(screen.queryByText(/Pro|Upgrade/)).toBeNull();
});
