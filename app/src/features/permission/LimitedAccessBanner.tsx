import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { usePlatform } from '../../platform/PlatformContext';
import { selectAccess } from '../../state/accessSlice';
import { useAppSelector } from '../../state/hooks';
import { Banner } from '../../ui/Banner';
import { useAttempt } from '../../ui/useAttempt';
import { strings } from './strings';

interface LimitedAccessBannerProps {
  /** What limited access means on this screen. */
  message?: string;
  style?: StyleProp<ViewStyle>;
}

/** Shows nothing under full access. */
export function LimitedAccessBanner({ message = strings.limitedHelp, style }: LimitedAccessBannerProps): ReactNode {
  const { access } = usePlatform();
  const manage = useAttempt(() => access.manageSelection());
  const openSettings = useAttempt(() => access.openSettings());
  if (useAppSelector(selectAccess) !== 'limited') return null;
  const error = manage.error ?? openSettings.error;
  return (
    <Banner
      title={strings.limited}
      message={error ?? message}
      tone={error === null ? 'note' : 'problem'}
      actions={[
        { label: strings.manage, onPress: manage.run },
        { label: strings.openSettings, onPress: openSettings.run },
      ]}
      style={style}
    />
  );
}
