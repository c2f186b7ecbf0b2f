import { useNavigation, type ParamListBase } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Page, type PageProps } from './Page';
import { useTheme } from './theme';

export interface ScreenProps extends PageProps {
  title: string;
  /** Buttons for the navigation bar. They render outside the screen, so they see no context of its own. */
  headerRight?: ReactNode;
}

/** A page under the system's navigation bar. */
export function Screen({ title, headerRight, ...page }: ScreenProps): ReactNode {
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  const { colors } = useTheme();
  const backgroundColor = page.ground === 'photos' ? colors.photoGround : colors.listGround;

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerStyle: { backgroundColor },
      contentStyle: { backgroundColor },
      headerRight: headerRight ? () => <View style={styles.buttons}>{headerRight}</View> : undefined,
    });
  }, [navigation, title, headerRight, backgroundColor]);

  return <Page {...page} />;
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', alignItems: 'center' } });
