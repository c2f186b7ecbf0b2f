import { describe, it } from 'vitest';
import { localStore } from '../../dev/localStore';
import { storeContract } from './storeContract';

describe('the local store', () => {
  storeContract(it, () => {
    const store = localStore();
    return { store, account: store };
  });
});
