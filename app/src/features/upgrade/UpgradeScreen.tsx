import Aperture from 'lucide-react-native/icons/aperture';
import BookImage from 'lucide-react-native/icons/book-image';
import BrushCleaning from 'lucide-react-native/icons/brush-cleaning';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import type { RouteProps } from '../../navigation/routes';
import { usePlatform } from '../../platform/PlatformContext';
import { selectIsPro } from '../../state/entitlementSlice';
import { useAppSelector } from '../../state/hooks';
import { IconButton } from '../../ui/Button';
import { Pitch } from '../../ui/Pitch';
import { Screen } from '../../ui/Screen';
import { toast } from '../../ui/toast';
import { Checkout } from './Checkout';
import { strings } from './strings';

const BENEFITS = [
  { icon: BookImage, ...strings.size },
  { icon: BrushCleaning, ...strings.reach },
  { icon: SlidersHorizontal, ...strings.mix },
];

export function UpgradeScreen({ navigation }: RouteProps<'Upgrade'>): ReactNode {
  const { store } = usePlatform();
  const isPro = useAppSelector(selectIsPro);

  // However Pro arrives: bought, restored, or approved by a parent.
  useEffect(() => {
    if (!isPro) return;
    toast(strings.unlocked);
    navigation.goBack();
  }, [isPro, navigation]);

  return (
    <Screen
      title={strings.title}
      ground="photos"
      headerRight={<IconButton icon={X} label={strings.close} onPress={navigation.goBack} />}
      footer={store && <Checkout store={store} />}
    >
      <Pitch heading={2} icon={Aperture} title={strings.name} message={strings.offer} points={BENEFITS} />
    </Screen>
  );
}
