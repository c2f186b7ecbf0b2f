import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Layer } from './Layer';
import { themedStyles } from './theme';

export interface OverlayProps {
  title: string;
  isOpen: boolean;
  /** The user asks to leave. */
  onClose: () => void;
  /** It has left the screen. iOS presents nothing else, such as a share sheet, until then. */
  onClosed?: () => void;
  children?: ReactNode;
}

/** Covers the whole app, and takes the focus and the keys. */
export function Overlay({ title, isOpen, onClose, onClosed, children }: OverlayProps): ReactNode {
  const styles = useStyles();
  return (
    <Modal
      aria-label={title}
      visible={isOpen}
      transparent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
      onDismiss={onClosed}
    >
      <GestureHandlerRootView style={styles.veil} onAccessibilityEscape={onClose}>
        <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
        <KeyboardAvoidingView behavior="padding" style={styles.content}>
          <Layer isOpen={isOpen} onBack={onClose}>
            {children}
          </Layer>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  veil: { flex: 1, backgroundColor: colors.veil },
  content: { flex: 1, pointerEvents: 'box-none' },
}));
