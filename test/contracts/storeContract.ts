import type { PurchaseOutcome, Store } from '@photo-cleaner/core/ports';
import assert from 'node:assert/strict';
import type { It } from './contract';

/** A reachable store, whose account has bought nothing yet. */
export interface StoreSubject {
  store: Store;
  account: {
    ownsPro: boolean;
    isReachable: boolean;
    nextPurchase: PurchaseOutcome['kind'];
    /** Completes a pending purchase, as a parent's approval would. */
    approve(): void;
  };
}

export function storeContract(it: It, make: () => StoreSubject | Promise<StoreSubject>) {
  it('sells Pro at a price, and then vouches for it', async () => {
    const { store } = await make();
    const { id, price } = await store.product();
    assert.match(price, /\d/);
    assert.equal((await store.entitlement()).isPro, false);
    const before = Date.now();
    const outcome = await store.purchase();
    assert.ok(outcome.kind === 'purchased');
    assert.ok(outcome.entitlement.isPro && outcome.entitlement.verifiedAt >= before);
    assert.equal(outcome.entitlement.productId, id);
    assert.equal((await store.entitlement()).isPro, true);
  });

  it('takes a cancelled purchase for no error, and for no purchase', async () => {
    const { store, account } = await make();
    account.nextPurchase = 'cancelled';
    assert.equal((await store.purchase()).kind, 'cancelled');
    assert.equal((await store.entitlement()).isPro, false);
  });

  it('grants a pending purchase only once it is approved, and tells those who still listen', async () => {
    const { store, account } = await make();
    const heard: string[] = [];
    store.onEntitlement(({ isPro }) => heard.push(`listening ${isPro}`));
    store.onEntitlement(() => heard.push('stopped'))();
    account.nextPurchase = 'pending';
    assert.equal((await store.purchase()).kind, 'pending');
    assert.equal((await store.entitlement()).isPro, false);
    account.approve();
    assert.deepEqual(heard, ['listening true']);
  });

  it('restores only what the account has bought', async () => {
    const { store, account } = await make();
    assert.equal((await store.restore()).isPro, false);
    account.ownsPro = true;
    assert.equal((await store.restore()).isPro, true);
  });

  it('takes Pro away after a refund', async () => {
    const { store, account } = await make();
    await store.purchase();
    account.ownsPro = false;
    assert.equal((await store.entitlement()).isPro, false);
  });

  it('says that it is unavailable while offline, never that Pro is gone, and works again afterwards', async () => {
    const { store, account } = await make();
    account.isReachable = false;
    for (const call of ['product', 'purchase', 'restore', 'entitlement'] as const) {
      await assert.rejects(store[call](), { message: 'Store unavailable, try later.' });
    }
    account.isReachable = true;
    assert.equal((await store.purchase()).kind, 'purchased');
  });
}
