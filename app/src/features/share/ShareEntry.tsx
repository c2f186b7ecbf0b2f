import type { PhotoRef } from '@photo-cleaner/core/model/photo';
import { messageOf } from '@photo-cleaner/core/work/errors';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { navigationRef } from '../../navigation/routes';
import { usePlatform } from '../../platform/PlatformContext';
import { useAppDispatch } from '../../state/hooks';
import { noticeShown } from '../../state/noticesSlice';
import type { AppThunk } from '../../state/store';
import { Page } from '../../ui/Page';
import { LoadingState } from '../../ui/States';
import { startSelection } from '../selection/selectionsSlice';
import { strings } from './strings';

function openShared(photos: Promise<PhotoRef[]>): AppThunk<Promise<void>> {
  return async (dispatch) => {
    try {
      const assetIds = [...new Set((await photos).map((photo) => photo.assetId))];
      const selectionId = dispatch(startSelection({ type: 'shared', assetIds }));
      // Whatever was open is saved already, and a sheet left open would cover the new screen.
      navigationRef.reset({ index: 1, routes: [{ name: 'Home' }, { name: 'Selection', params: { selectionId } }] });
    } catch (error) {
      dispatch(noticeShown(strings.failed(messageOf(error))));
    }
  };
}

/** Opens Selection on photos from the share sheet, or dropped on the window. The navigator must be ready. */
export function ShareEntry(): ReactNode {
  const platform = usePlatform();
  const dispatch = useAppDispatch();
  const [arriving, setArriving] = useState(0);

  useEffect(
    () =>
      platform.onSharedPhotos((photos) => {
        setArriving((count) => count + 1);
        void dispatch(openShared(photos)).then(() => setArriving((count) => count - 1));
      }),
    [platform, dispatch],
  );

  if (arriving === 0) return null;
  return (
    <View style={StyleSheet.absoluteFill}>
      <Page>
        <LoadingState label={strings.opening} />
      </Page>
    </View>
  );
}
