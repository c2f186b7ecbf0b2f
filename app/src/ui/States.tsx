import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAnnouncement } from './announce';
import { Button, type Action } from './Button';
import { Icon, type Glyph } from './Icon';
import { strings } from './strings';
import { Text } from './Text';
import { space, useTheme } from './theme';

/** A shorter wait shows nothing, so that a spinner never flashes. */
const NOTICEABLE_WAIT_MS = 300;

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  message?: string;
  action?: Action;
  /** 1 where no navigation bar holds a title. */
  heading?: 1 | 2 | 3;
}

export function EmptyState({ icon, title, message, action, heading = 2 }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <Icon icon={icon} size={48} color="secondary" />
      <Text heading={heading} variant="title" isCentered style={styles.words}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="secondary" isCentered style={styles.words}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

interface ErrorStateProps extends Pick<EmptyStateProps, 'heading'> {
  title?: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title = strings.failed, onRetry, ...state }: ErrorStateProps): ReactNode {
  useAnnouncement(`${title}. ${state.message}`);
  return (
    <View role="alert" style={styles.grow}>
      <EmptyState {...state} icon={CircleAlert} title={title} action={{ label: strings.retry, onPress: onRetry }} />
    </View>
  );
}

export function LoadingState({ label = strings.loading, detail }: { label?: string; detail?: string }): ReactNode {
  const { colors } = useTheme();
  const [isNoticeable, setIsNoticeable] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsNoticeable(true), NOTICEABLE_WAIT_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.state}>
      {isNoticeable && (
        <>
          <ActivityIndicator aria-hidden size="large" color={colors.secondary} />
          <Text color="secondary" isCentered>
            {[label, detail].filter(Boolean).join('\n')}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xl },
  words: { width: '100%', maxWidth: 420 },
  action: { marginTop: space.md },
});
