import type { Entitlement } from '@photo-cleaner/core/model/entitlement';
import type { Product, PurchaseOutcome, Store } from '@photo-cleaner/core/ports';
import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type ExpoPurchaseError,
  type Purchase,
} from 'expo-iap';
import pTimeout from 'p-timeout';

/** The non-consumable's product ID in App Store Connect. */
export const PRO = 'app.photoselectioncleaner.pro';

/** For calls that ask nothing of the user. A purchase or a sign-in takes as long as the user does. */
const PATIENCE = { milliseconds: 15_000 };

function rethrowAsUnavailable(cause: unknown): never {
  throw new Error('Store unavailable, try later.', { cause });
}

function verified(isPro: boolean): Entitlement {
  return { isPro, productId: PRO, verifiedAt: Date.now() };
}

function grantsPro(purchase: Purchase): boolean {
  const isRefunded = 'revocationDateIOS' in purchase && Boolean(purchase.revocationDateIOS);
  return purchase.productId === PRO && purchase.purchaseState === 'purchased' && !isRefunded;
}

async function askStore<Answer>(question: () => Promise<Answer>): Promise<Answer> {
  return pTimeout(initConnection().then(question), PATIENCE);
}

async function product(): Promise<Product> {
  const products = await askStore(() => fetchProducts({ skus: [PRO], type: 'in-app' }));
  if (!products?.[0]) throw new Error(`The App Store does not offer ${PRO}.`);
  return { id: PRO, price: products[0].displayPrice };
}

async function ownsPro(): Promise<boolean> {
  return (await askStore(() => getAvailablePurchases())).some(grantsPro);
}

async function entitlement(): Promise<Entitlement> {
  const isPro = await ownsPro();
  // StoreKit answers from its own copy, which can be empty offline. Only a store that answers may take Pro away.
  if (!isPro) await product();
  return verified(isPro);
}

async function purchase(): Promise<PurchaseOutcome> {
  await product();
  try {
    await requestPurchase({ type: 'in-app', request: { apple: { sku: PRO } } });
    return (await ownsPro()) ? { kind: 'purchased', entitlement: verified(true) } : { kind: 'pending' };
  } catch (error) {
    const { code } = error as ExpoPurchaseError;
    if (code === ErrorCode.UserCancelled) return { kind: 'cancelled' };
    if (code === ErrorCode.DeferredPayment) return { kind: 'pending' };
    throw error;
  }
}

async function signIn(): Promise<boolean> {
  try {
    await restorePurchases();
    return true;
  } catch {
    // expo-iap gives a dismissed sign-in no code of its own. Only asking the store again tells it from an outage.
    await product();
    return false;
  }
}

/** Null where the user does not sign in. */
async function restore(): Promise<Entitlement | null> {
  await product();
  // Asks for a sign-in only where the device does not know of the purchase already.
  return (await ownsPro()) || (await signIn()) ? verified(await ownsPro()) : null;
}

export function createAppStore(): Store {
  const listeners = new Set<(entitlement: Entitlement) => void>();

  // For the app's whole life, and from before it connects: StoreKit delivers unfinished purchases on connecting.
  purchaseUpdatedListener((update) => {
    if (update.productId !== PRO || update.purchaseState === 'pending') return;
    listeners.forEach((listener) => listener(verified(grantsPro(update))));
    finishTransaction({ purchase: update, isConsumable: false }).catch(() => {
      // It stays unfinished, so StoreKit delivers it again at the next launch.
    });
  });

  return {
    product: () => product().catch(rethrowAsUnavailable),
    purchase: () => purchase().catch(rethrowAsUnavailable),
    async restore() {
      const restored = await restore().catch(rethrowAsUnavailable);
      if (!restored) throw new Error('Sign in to your Apple Account to restore purchases.');
      return restored;
    },
    entitlement: () => entitlement().catch(rethrowAsUnavailable),
    onEntitlement(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
