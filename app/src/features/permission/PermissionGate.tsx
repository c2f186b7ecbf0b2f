import Aperture from 'lucide-react-native/icons/aperture';
import BrushCleaning from 'lucide-react-native/icons/brush-cleaning';
import ImageOff from 'lucide-react-native/icons/image-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { usePlatform } from '../../platform/PlatformContext';
import { checkAccess, requestAccess, selectAccess } from '../../state/accessSlice';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Page } from '../../ui/Page';
import { Pitch } from '../../ui/Pitch';
import { EmptyState } from '../../ui/States';
import { themedStyles } from '../../ui/theme';
import { useAttempt } from '../../ui/useAttempt';
import { strings } from './strings';

const POINTS = [
  { icon: Star, ...strings.picks },
  { icon: BrushCleaning, ...strings.cleans },
  { icon: ShieldCheck, ...strings.privacy },
];

function PermissionScreen({ isDenied }: { isDenied: boolean }): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { access } = usePlatform();
  const ask = useAttempt(() => (isDenied ? access.openSettings() : dispatch(requestAccess())));
  const footer = (
    <>
      {ask.error !== null && <Banner tone="problem" message={ask.error} />}
      <Button label={isDenied ? strings.openSettings : strings.allow} onPress={ask.run} isBusy={ask.isBusy} />
    </>
  );
  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <Page ground="photos" footer={footer}>
        {isDenied ? (
          <EmptyState heading={1} icon={ImageOff} title={strings.denied} message={strings.deniedHelp} />
        ) : (
          <Pitch heading={1} icon={Aperture} title={strings.welcome} message={strings.request} points={POINTS} />
        )}
      </Page>
    </SafeAreaView>
  );
}

/** Nothing inside it is mounted, so nothing touches the library, until access is granted. */
export function PermissionGate({ children }: { children: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const access = useAppSelector(selectAccess);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void dispatch(checkAccess());
    });
    return () => subscription.remove();
  }, [dispatch]);

  return access === 'full' || access === 'limited' ? children : <PermissionScreen isDenied={access === 'denied'} />;
}

const useStyles = themedStyles((colors) => ({ screen: { flex: 1, backgroundColor: colors.photoGround } }));
