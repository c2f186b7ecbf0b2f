// The native halves of Expo's packages. Their JavaScript runs as it does on a phone.
import { listenerIn, nativeError, phone } from './phone';

const PRO = 'app.photoselectioncleaner.pro';
let transactions = 0;

async function getPermissionsAsync() {
  const accessPrivileges = { full: 'all', limited: 'limited', denied: 'none', undetermined: 'none' }[phone.access];
  const granted = accessPrivileges !== 'none';
  return { granted, status: granted ? 'granted' : phone.access, accessPrivileges };
}

export const ExpoMediaLibraryNext = {
  getPermissionsAsync,
  requestPermissionsAsync() {
    if (phone.access === 'undetermined') phone.access = phone.accessAnswer;
    return getPermissionsAsync();
  },
  addListener: (_event: string, listener: () => void) => listenerIn(phone.changeListeners, listener),
};

export const ExpoSharing = {
  getSharedPayloads: () => Object.keys(phone.inbox).map((value) => ({ value, shareType: 'image' })),
  clearSharedPayloads: () => void (phone.inbox = {}),
};

function aPurchase(id: string) {
  const state = { purchaseState: 'purchased', quantity: 1, isAutoRenewing: false };
  return { id, transactionId: id, productId: PRO, store: 'apple', transactionDate: Date.now(), ...state };
}

const storeError = (code: string) => nativeError(code, `OPENIAP_ERROR_JSON:${JSON.stringify({ code, message: code })}`);

export function completePurchase() {
  const purchase = aPurchase(String(++transactions));
  phone.store.ownsPro = true;
  phone.store.unfinished.add(purchase.id);
  phone.store.listeners.forEach((listener) => listener(purchase));
  return purchase;
}

export const ExpoIap = {
  initConnection: async () => true,
  addListener: (_event: string, listener: (purchase: unknown) => void) => listenerIn(phone.store.listeners, listener),
  async fetchProducts() {
    if (phone.store.isSlow) await new Promise(() => {});
    if (!phone.store.isReachable) throw storeError('query-product');
    return [{ id: PRO, platform: 'ios', displayPrice: '9,99 €' }];
  },
  async requestPurchase() {
    if (phone.store.nextPurchase === 'cancelled') throw storeError('user-cancelled');
    if (phone.store.nextPurchase === 'pending') throw storeError('deferred-payment');
    return completePurchase();
  },
  finishTransaction: async ({ id }: { id: string }) => phone.store.unfinished.delete(id),
  async getAvailableItems() {
    const { ownsPro, isReachable, remembersOffline } = phone.store;
    return ownsPro && (isReachable || remembersOffline) ? [aPurchase('earlier')] : [];
  },
  async syncIOS() {
    if (phone.answer === 'decline') throw nativeError('ERR_UNEXPECTED', 'Request Canceled');
    return true;
  },
};
