import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { radius, space, themedStyles } from './theme';

interface PitchProps {
  icon: Glyph;
  title: string;
  heading: 1 | 2;
  message: string;
  points: readonly { icon: Glyph; title: string; detail: string }[];
}

/** Makes the case for one decision, as the system's own welcome screens do. */
export function Pitch({ icon, title, heading, message, points }: PitchProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.pitch}>
      <View style={styles.lead}>
        <View style={styles.emblem}>
          <Icon icon={icon} size={48} color="onAccent" />
        </View>
        <Text heading={heading} variant="largeTitle" isCentered>
          {title}
        </Text>
        <Text color="secondary" isCentered>
          {message}
        </Text>
      </View>
      {points.map((point) => (
        <View key={point.title} accessible style={styles.point}>
          <Icon icon={point.icon} size={28} color="accent" />
          <View style={styles.words}>
            <Text variant="headline">{point.title}</Text>
            <Text variant="detail" color="secondary">
              {point.detail}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  pitch: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.xl,
    paddingHorizontal: space.lg,
    paddingBottom: space.xl,
  },
  lead: { gap: space.sm, marginBottom: space.lg },
  emblem: {
    alignSelf: 'center',
    marginBottom: space.lg,
    padding: 20,
    borderRadius: radius.sheet,
    backgroundColor: colors.accent,
  },
  point: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1, gap: 2 },
}));
