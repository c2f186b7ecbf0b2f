import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from './announce';
import { Button, IconButton, type Action } from './Button';
import { Icon, type Glyph } from './Icon';
import { strings } from './strings';
import { Text } from './Text';
import { radius, space, themedStyles } from './theme';

interface BannerProps {
  title?: string;
  message: string;
  /** A `problem` is also spoken when it appears. */
  tone?: 'note' | 'problem';
  icon?: Glyph;
  actions?: readonly Action[];
  onRetry?: () => void;
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  title,
  message,
  tone = 'note',
  icon,
  actions = [],
  onRetry,
  onDismiss,
  style,
}: BannerProps): ReactNode {
  const styles = useStyles();
  const isProblem = tone === 'problem';
  const offers = onRetry ? [{ label: strings.retry, onPress: onRetry }, ...actions] : actions;
  useAnnouncement(isProblem ? [title, message].filter(Boolean).join('. ') : null);
  return (
    <View style={[styles.banner, style]}>
      <Icon icon={icon ?? (isProblem ? CircleAlert : Info)} size={20} color={isProblem ? 'text' : 'accent'} />
      <View style={styles.body}>
        <View role={isProblem ? 'alert' : 'status'} accessible>
          {title !== undefined && (
            <Text variant="detail" isStrong>
              {title}
            </Text>
          )}
          <Text variant="detail">{message}</Text>
        </View>
        {offers.length > 0 && (
          <View style={styles.actions}>
            {offers.map((action) => (
              <Button key={action.label} {...action} variant="plain" size="small" style={styles.action} />
            ))}
          </View>
        )}
      </View>
      {onDismiss && <IconButton icon={X} label={strings.dismiss} onPress={onDismiss} style={styles.dismiss} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
  body: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.sm, marginBottom: -space.sm },
  action: { paddingHorizontal: space.sm, maxWidth: '100%' },
  dismiss: { margin: -space.md, marginLeft: 0 },
}));
