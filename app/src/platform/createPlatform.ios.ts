import { createMMKV } from 'react-native-mmkv';
import { engine } from '../../modules/photo-engine/src/native';
import { onLibraryChange, photoAccess } from './ios/access';
import { createAnalyzer } from './ios/analyzer';
import { createAppStore } from './ios/appStore';
import { createLibrary } from './ios/library';
import { mmkvCache, mmkvStorage } from './ios/mmkvPorts';
import { PhotoImage } from './ios/PhotoImage';
import { createPhotoReader } from './ios/photoReader';
import { sharePhotos } from './ios/sharePhotos';
import { onSharedPhotos } from './ios/sharedPhotos';
import type { Platform } from './types';

export async function createPlatform(): Promise<Platform> {
  const path = await engine.folderOutsideBackups();
  const reader = createPhotoReader(engine, createMMKV({ id: 'file-facts', path }));
  return {
    kind: 'phone',
    libraryName: null,
    access: photoAccess,
    library: createLibrary(engine, reader, mmkvStorage(createMMKV({ id: 'library-notes', path }))),
    analyzer: createAnalyzer(engine),
    cache: mmkvCache(createMMKV({ id: 'analysis', path })),
    // By default MMKV throws a damaged file away whole.
    storage: mmkvStorage(createMMKV({ id: 'user-data', recoveryStrategy: 'recover-on-error' })),
    store: createAppStore(),
    PhotoImage,
    share: (ids) => sharePhotos(engine, ids),
    onSharedPhotos: (listener) => onSharedPhotos(engine, reader, listener),
    onLibraryChange,
  };
}
