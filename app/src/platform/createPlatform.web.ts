import { callLocal, localCall } from './browser/callLocal';
import { onDroppedPhotos } from './browser/droppedPhotos';
import { localAnalyzer } from './browser/localAnalyzer';
import { localLibrary } from './browser/localLibrary';
import { PhotoImage } from './browser/PhotoImage';
import { share } from './browser/share';
import { storage } from './browser/storage';
import type { PhotoAccess, Platform } from './types';

/** Starting the program on a folder is the permission, so there is nothing to ask or manage. */
const folderAccess: PhotoAccess = {
  current: async () => 'full',
  request: async () => 'full',
  manageSelection: async () => {},
  openSettings: async () => {},
};

/** The token is in a cookie by now, and has no place in a bookmark or a screenshot. */
function hideToken(): void {
  const address = new URL(location.href);
  address.searchParams.delete('token');
  history.replaceState(history.state, '', address);
}

export async function createPlatform(): Promise<Platform> {
  hideToken();
  const { libraryName, ...analyzer } = await callLocal('describe', []);
  const changeListeners = new Set<() => void>();
  const announceChange = (): void => changeListeners.forEach((listener) => listener());
  // Whoever comes back from another program may have changed the folder there.
  window.addEventListener('focus', announceChange);

  return {
    kind: 'computer',
    libraryName,
    library: localLibrary(announceChange),
    analyzer: localAnalyzer(analyzer),
    cache: { getMany: localCall('readCache'), putMany: localCall('writeCache'), clear: localCall('clearCache') },
    storage,
    store: null,
    access: folderAccess,
    PhotoImage,
    share,
    onSharedPhotos: onDroppedPhotos,
    onLibraryChange(listener) {
      changeListeners.add(listener);
      return () => changeListeners.delete(listener);
    },
  };
}
