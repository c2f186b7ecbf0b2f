import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { radius, sizes, space, themedStyles } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

interface ChipProps {
  label: string;
  icon: Glyph;
  isOn: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function Chip({ label, icon, isOn, isDisabled, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  const ink = isOn ? 'onAccent' : 'text';
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isOn && styles.on]}>
        <Icon icon={isOn ? Check : icon} size={15} color={ink} />
        <Text variant="caption" color={ink} isStrong>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: {
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingVertical: 2,
    paddingHorizontal: 3,
    borderRadius: radius.capsule,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: radius.capsule,
    backgroundColor: colors.fill,
  },
  on: { backgroundColor: colors.accent },
}));
