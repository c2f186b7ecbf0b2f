import {
  addListener,
  getPermissionsAsync,
  presentPermissionsPicker,
  requestPermissionsAsync,
  type EventSubscription,
  type PermissionResponse,
} from 'expo-media-library';
import { AppState, Linking } from 'react-native';
import type { Access, PhotoAccess, Unsubscribe } from '../types';

const waitingForAnswer = new Set<() => void>();

function accessOf({ granted, status, accessPrivileges }: PermissionResponse): Access {
  if (granted) return accessPrivileges === 'limited' ? 'limited' : 'full';
  return status === 'undetermined' ? 'undetermined' : 'denied';
}

export function isGranted(access: Access): access is 'full' | 'limited' {
  return access === 'full' || access === 'limited';
}

export const photoAccess: PhotoAccess = {
  current: async () => accessOf(await getPermissionsAsync()),
  async request() {
    const access = accessOf(await requestPermissionsAsync());
    waitingForAnswer.forEach((check) => check());
    return access;
  },
  manageSelection: () => presentPermissionsPicker(),
  openSettings: () => Linking.openSettings(),
};

/**
 * Runs `action` now and whenever the app comes forward, but only with access. Touching PhotoKit any earlier
 * would bring up the system's question before the app has explained it.
 */
export function whenOpenedWithAccess(action: () => void): Unsubscribe {
  function check(): void {
    void photoAccess.current().then((access) => {
      if (waitingForAnswer.has(check) && isGranted(access)) action();
    });
  }
  waitingForAnswer.add(check);
  const subscriptions = [
    AppState.addEventListener('change', (state) => state === 'active' && check()),
    // Side by side with Photos on an iPad, the app is already active when the share extension opens it.
    Linking.addEventListener('url', check),
  ];
  check();
  return () => {
    waitingForAnswer.delete(check);
    subscriptions.forEach((subscription) => subscription.remove());
  };
}

export function onLibraryChange(listener: () => void): Unsubscribe {
  let changes: EventSubscription | undefined;
  const stopWaiting = whenOpenedWithAccess(() => (changes ??= addListener(() => listener())));
  return () => {
    stopWaiting();
    changes?.remove();
  };
}
