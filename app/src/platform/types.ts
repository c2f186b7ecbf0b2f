import type { AssetId, PhotoRef } from '@photo-cleaner/core/model/photo';
import type { Ports, Store } from '@photo-cleaner/core/ports';
import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type Unsubscribe = () => void;

export type Access = 'undetermined' | 'full' | 'limited' | 'denied';

export interface PhotoAccess {
  current(): Promise<Access>;
  request(): Promise<Access>;
  /** Lets the user change which photos limited access covers. */
  manageSelection(): Promise<void>;
  openSettings(): Promise<void>;
}

export interface PhotoImageProps {
  assetId: AssetId;
  /** The photo's `modifiedAt`, so that an edit shows. */
  version: number;
  /** The pixels wanted along the longer side. */
  pixels: number;
  fit: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
}

/** All that the screens need of the device. `createPlatform` builds it, picked by file extension. */
export interface Platform extends Ports {
  kind: 'phone' | 'computer';
  /** The folder's name on a computer. */
  libraryName: string | null;
  /** Null where there is no store, and so no limits. */
  store: Store | null;
  access: PhotoAccess;
  /** Hidden from screen readers: the control around it carries the label. */
  PhotoImage: ComponentType<PhotoImageProps>;
  share(ids: readonly AssetId[], name: string): Promise<'shared' | 'downloaded' | 'cancelled'>;
  /**
   * Photos handed to the app, also those handed over before the listener came. One that is not in the
   * library is absent from `library.list()`, yet works with `library.read()` and every other call.
   */
  onSharedPhotos(listener: (photos: Promise<PhotoRef[]>) => void): Unsubscribe;
  onLibraryChange(listener: () => void): Unsubscribe;
}
