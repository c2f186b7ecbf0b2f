import type { Entitlement } from '@photo-cleaner/core/model/entitlement';
import type { PurchaseOutcome, Store } from '@photo-cleaner/core/ports';

const PRODUCT = { id: 'local.pro', price: '$9.99' };

export interface LocalStore extends Store {
  /** Whether the store's account has bought Pro. Clear it to play a refund. */
  ownsPro: boolean;
  isReachable: boolean;
  /** How the next purchase ends. */
  nextPurchase: PurchaseOutcome['kind'];
  /** Completes a pending purchase, as a parent's approval would. */
  approve(): void;
}

/** A store that charges nothing, for development and tests. */
export function localStore({ ownsPro = false } = {}): LocalStore {
  const listeners = new Set<(entitlement: Entitlement) => void>();
  const current = (): Entitlement => ({ isPro: store.ownsPro, productId: PRODUCT.id, verifiedAt: Date.now() });

  async function answer<Value>(value: () => Value): Promise<Value> {
    if (!store.isReachable) throw new Error('Store unavailable, try later.');
    return value();
  }

  const store: LocalStore = {
    ownsPro,
    isReachable: true,
    nextPurchase: 'purchased',
    product: () => answer(() => PRODUCT),
    purchase: () =>
      answer(() => {
        if (store.nextPurchase !== 'purchased') return { kind: store.nextPurchase };
        store.ownsPro = true;
        return { kind: 'purchased', entitlement: current() };
      }),
    restore: () => answer(current),
    entitlement: () => answer(current),
    onEntitlement(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    approve() {
      store.ownsPro = true;
      listeners.forEach((listener) => listener(current()));
    },
  };
  return store;
}
