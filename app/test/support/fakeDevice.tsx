import type { Album, AssetId, PhotoRef } from '@photo-cleaner/core/model/photo';
import { View } from 'react-native';
import { localStore } from '../../../dev/localStore';
import { fakeLibrary } from '../../../test/fakes/fakeLibrary';
import { fixtureAnalyzer, type ScoreFixture } from '../../../test/fakes/fixtureAnalyzer';
import { memoryCache, memoryStorage } from '../../../test/fakes/memory';
import type { Access, PhotoImageProps, Platform } from '../../src/platform/types';

export interface FakeOptions {
  photos?: readonly PhotoRef[];
  albums?: Album[];
  /** Photos with the same text here are identical files. */
  contents?: Record<AssetId, string>;
  /** A photo that is not named here is a good one, unlike any other. */
  scores?: ScoreFixture;
  /** `computer` has no store, and so no limits. */
  tier?: 'free' | 'pro' | 'computer';
  access?: Access;
}

function PhotoImage({ assetId, style }: PhotoImageProps) {
  return <View testID={`image:${assetId}`} style={style} />;
}

/** A whole platform in memory, with handles to play the system. */
export function fakeDevice({
  photos = [],
  albums,
  contents,
  scores = {},
  tier = 'pro',
  access = 'full',
}: FakeOptions = {}) {
  const changeListeners = new Set<() => void>();
  const waitingShares: Promise<PhotoRef[]>[] = [];
  let shareListener: ((photos: Promise<PhotoRef[]>) => void) | null = null;
  /** `granted` is what the system holds now, and `answer` what the user will say to its prompt. */
  const permission: { granted: Access; answer: Access } = { granted: access, answer: 'full' };

  const ports = {
    kind: tier === 'computer' ? 'computer' : 'phone',
    libraryName: tier === 'computer' ? 'Pictures' : null,
    library: fakeLibrary(photos, { albums, contents }),
    analyzer: fixtureAnalyzer(new Proxy(scores, { get: (named, id: string) => named[id] ?? {} })),
    cache: memoryCache(),
    storage: memoryStorage(),
    store: tier === 'computer' ? null : localStore({ ownsPro: tier === 'pro' }),
    access: {
      current: async () => permission.granted,
      request: async () => (permission.granted = permission.answer),
      manageSelection: async () => {},
      openSettings: async () => {},
    },
    PhotoImage,
    share: async () => 'shared' as const,
    onSharedPhotos(listener) {
      shareListener = listener;
      waitingShares.splice(0).forEach((shared) => listener(shared));
      return () => (shareListener = null);
    },
    onLibraryChange(listener) {
      changeListeners.add(listener);
      return () => changeListeners.delete(listener);
    },
  } satisfies Platform;

  return {
    ...ports,
    permission,
    /** Plays the system's word that the library changed. */
    reportLibraryChange: () => changeListeners.forEach((listener) => listener()),
    /** Plays the share sheet, before or after the app has started. */
    receiveShare(shared: PhotoRef[] | Promise<PhotoRef[]>) {
      if (shareListener) shareListener(Promise.resolve(shared));
      else waitingShares.push(Promise.resolve(shared));
    },
  };
}
