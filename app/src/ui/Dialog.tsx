import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Overlay, type OverlayProps } from './Overlay';
import { strings } from './strings';
import { Text } from './Text';
import { radius, space, themedStyles } from './theme';

interface DialogProps extends OverlayProps {
  message: string;
  confirm: Pick<ButtonProps, 'label' | 'onPress' | 'variant' | 'isBusy'>;
}

/** A question with two answers. The safe one comes first, so that it takes the focus. */
export function Dialog({
  message,
  confirm,

  children,
  ...overlay
}: DialogProps): ReactNode {
  const styles = useStyles();
  return (
    <Overlay {...overlay}>
      <View style={styles.middle}>
        <ScrollView style={styles.card} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <Text heading={2} variant="headline">
            {overlay.title}
          </Text>
          <Text variant="detail" color="secondary">
            {message}
          </Text>
          {children}
          <View style={styles.answers}>
            <Button label={strings.cancel} variant="secondary" onPress={overlay.onClose} style={styles.answer} />
            <Button {...confirm} style={styles.answer} />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  middle: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl, pointerEvents: 'box-none' },
  card: { flexGrow: 0, width: '100%', maxWidth: 360, borderRadius: radius.sheet, backgroundColor: colors.surface },
  content: { gap: space.sm, padding: 20 },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.md },
  answer: { flexGrow: 1, maxWidth: '100%' },
}));
