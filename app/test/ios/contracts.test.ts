import { beforeEach, describe, it } from '@jest/globals';
import { analyzerContract } from '../../../test/contracts/analyzerContract';
import { libraryContract } from '../../../test/contracts/libraryContract';
import { cacheContract, storageContract } from '../../../test/contracts/storageContract';
import { storeContract } from '../../../test/contracts/storeContract';
import type { Platform } from '../../src/platform/types';
import { launch } from './launch';
import { completePurchase } from './standIns/expoModules';
import { anAsset, phone } from './standIns/phone';

let platform: Platform;
beforeEach(async () => {
  platform = await launch();
});

describe('the photo library', () => {
  libraryContract(it, () => {
    phone.assets = [anAsset('a'), anAsset('b', { contents: ['a'] }), anAsset('c')];
    return {
      library: platform.library,
      twins: ['a', 'b'],
      other: 'c',
      deleteElsewhere: (gone) => (phone.assets = phone.assets.filter(({ id }) => id !== gone)),
      cutOff: () => (phone.access = 'denied'),
    };
  });
});

describe('the analyser', () => {
  analyzerContract(it, () => {
    phone.assets = [anAsset('a'), anAsset('b'), anAsset('c', { scene: 2 }), anAsset('d', { onDevice: 'nothing' })];
    return { analyzer: platform.analyzer, retakes: ['a', 'b'], unlike: 'c', broken: 'd' };
  });
});

describe('the App Store', () => {
  storeContract(it, () => ({
    store: platform.store!,
    account: Object.assign(phone.store, { approve: completePurchase }),
  }));
});

describe('storage', () => storageContract(it, () => platform.storage));
describe('the cache', () => cacheContract(it, () => platform.cache));
