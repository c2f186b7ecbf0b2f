import { MIXES, type Mix } from '@photo-cleaner/core/model/options';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../ui/Text';
import { radius, sizes, themedStyles } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { strings } from '../strings';

/** Beside the dial there is no room for equal segments, so each is as wide as its word needs. */
export function MixControl({ value, onChange }: { value: Mix | null; onChange: (mix: Mix) => void }): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={strings.mix} style={styles.track}>
      {MIXES.map((mix) => (
        <Touchable
          key={mix}
          role="radio"
          label={strings.mixes[mix]}
          aria-checked={mix === value}
          onPress={() => onChange(mix)}
          style={[styles.mix, mix === value && styles.chosen]}
        >
          <Text variant="detail" color={mix === value ? 'text' : 'secondary'} isStrong isCentered>
            {strings.mixes[mix]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ fill, raised }) => ({
  track: { flexDirection: 'row', borderRadius: radius.capsule, backgroundColor: fill },
  mix: {
    flexGrow: 1,
    minHeight: sizes.touch,
    justifyContent: 'center',
    borderRadius: radius.capsule,
    borderWidth: 3,
    borderColor: fill,
  },
  chosen: { backgroundColor: raised },
}));
