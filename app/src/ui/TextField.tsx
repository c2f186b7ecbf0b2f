import type { ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from './announce';
import { LARGEST_TEXT_SCALE, Text, typeStyles } from './Text';
import { radius, space, themedStyles, useTheme } from './theme';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string | null;
}

export function TextField({ label, error = null, ...input }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="detail" color="secondary" isStrong>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
        placeholderTextColor={colors.secondary}
        selectionColor={colors.accent}
        clearButtonMode="while-editing"
        enterKeyHint="done"
        {...input}
        style={styles.input}
      />
      {error !== null && (
        <Text role="alert" variant="detail" isStrong>
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: space.sm },
  input: {
    minHeight: 50,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.fill,
    color: colors.text,
    fontSize: typeStyles.body.fontSize,
  },
}));
