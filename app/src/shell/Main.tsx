import { useEffect, useState, type ReactNode } from 'react';
import { ShareEntry } from '../features/share/ShareEntry';
import { Navigator } from '../navigation/Navigator';
import { usePlatform } from '../platform/PlatformContext';
import { selectAccess } from '../state/accessSlice';
import { acceptEntitlement, verifyEntitlement } from '../state/entitlementSlice';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { refreshLibrary } from '../state/library';
import { saveAtOnce } from '../state/saving';
import { onLeaving } from './onLeaving';

/** The screens, and what keeps them up to date with the device. */
export function Main(): ReactNode {
  const platform = usePlatform();
  const dispatch = useAppDispatch();
  const access = useAppSelector(selectAccess);
  const [canNavigate, setCanNavigate] = useState(false);

  // Wider or narrower access is another library.
  useEffect(() => {
    dispatch(refreshLibrary());
    return platform.onLibraryChange(() => dispatch(refreshLibrary()));
  }, [platform, dispatch, access]);

  useEffect(() => {
    void dispatch(verifyEntitlement());
    return platform.store?.onEntitlement((entitlement) => dispatch(acceptEntitlement(entitlement)));
  }, [platform, dispatch]);

  useEffect(() => onLeaving(() => dispatch(saveAtOnce())), [dispatch]);

  return (
    <>
      <Navigator onReady={() => setCanNavigate(true)} />
      {canNavigate && <ShareEntry />}
    </>
  );
}
