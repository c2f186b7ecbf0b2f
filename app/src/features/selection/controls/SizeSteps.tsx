import { SIZE_STOPS } from '@photo-cleaner/core/selection/opening';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { radius, sizes, themedStyles } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { strings } from '../strings';

const STOP_NAMES = Object.keys(SIZE_STOPS) as (keyof typeof SIZE_STOPS)[];

interface SizeStepsProps {
  size: number;
  total: number;
  onChange: (size: number) => void;
}

/** One fewer, one more, and the dial's stops between them. */
export function SizeSteps({ size, total, onChange }: SizeStepsProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.steps}>
      <IconButton icon={Minus} label={strings.size.fewer} isDisabled={size <= 1} onPress={() => onChange(size - 1)} />
      {STOP_NAMES.map((key) => {
        const [stop, name] = [SIZE_STOPS[key], strings.size.stops[key]];
        return (
          <Touchable
            key={key}
            label={strings.size.stop(stop, name)}
            disabled={stop > total}
            onPress={() => onChange(stop)}
            style={[styles.stop, stop === size && styles.reached]}
          >
            <Text variant="detail" color="accent" isStrong>
              {stop}
            </Text>
            <Text variant="caption" color="secondary" style={styles.name}>
              {name}
            </Text>
          </Touchable>
        );
      })}
      <IconButton icon={Plus} label={strings.size.more} isDisabled={size >= total} onPress={() => onChange(size + 1)} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  steps: { flexDirection: 'row', alignItems: 'center' },
  stop: { flex: 1, minHeight: sizes.touch, alignItems: 'center', justifyContent: 'center', borderRadius: radius.card },
  reached: { backgroundColor: colors.fill },
  name: { marginTop: -3 },
}));
