import type { NativeStackHeaderProps, NativeStackNavigationOptions } from '@react-navigation/native-stack';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../ui/Button';
import { strings } from '../ui/strings';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';

/** Each side takes at least what its buttons need, and the title is centred while there is room. */
const SIDE = { display: 'flex', flex: '1 0 0', minWidth: 'max-content' } as const;

function Header({ options, back, navigation }: NativeStackHeaderProps): ReactNode {
  const canGoBack = back !== undefined && options.presentation !== 'modal';
  return (
    <View style={[styles.bar, options.headerStyle]}>
      <div style={SIDE}>
        {canGoBack && <IconButton icon={ChevronLeft} label={strings.back} onPress={navigation.goBack} />}
      </div>
      {Boolean(options.title) && (
        <Text heading={1} variant="headline" numberOfLines={1}>
          {options.title}
        </Text>
      )}
      <div style={{ ...SIDE, justifyContent: 'flex-end' }}>{options.headerRight?.({ canGoBack })}</div>
    </View>
  );
}

/** A browser has no navigation bar of its own, so this draws the phone's. */
export const headerOptions: NativeStackNavigationOptions = { header: (props) => <Header {...props} /> };

const styles = StyleSheet.create({
  bar: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingHorizontal: space.xs },
});
