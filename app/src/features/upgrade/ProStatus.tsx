import { useNavigation } from '@react-navigation/native';
import Aperture from 'lucide-react-native/icons/aperture';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { usePlatform } from '../../platform/PlatformContext';
import { selectIsPro } from '../../state/entitlementSlice';
import { useAppSelector } from '../../state/hooks';
import { Group } from '../../ui/Group';
import { Row } from '../../ui/Row';
import { strings } from './strings';

/** Shows nothing where there is no store. */
export function ProStatus(): ReactNode {
  const navigation = useNavigation();
  const isPro = useAppSelector(selectIsPro);
  if (!usePlatform().store) return null;
  return (
    <Group>
      {isPro ? (
        <Row icon={BadgeCheck} {...strings.status.pro} />
      ) : (
        <Row icon={Aperture} {...strings.status.free} hasChevron onPress={() => navigation.navigate('Upgrade')} />
      )}
    </Group>
  );
}
