import type { ReactNode } from 'react';
import { Text as SystemText, StyleSheet, type TextProps as SystemTextProps } from 'react-native';
import { useTheme, type ColorName } from './theme';

export const LARGEST_TEXT_SCALE = 2;

export const typeStyles = StyleSheet.create({
  largeTitle: { fontSize: 34, lineHeight: 41, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 22 },
  detail: { fontSize: 15, lineHeight: 20 },
  caption: { fontSize: 13, lineHeight: 18 },
});

export interface TextProps extends SystemTextProps {
  variant?: keyof typeof typeStyles;
  color?: ColorName;
  isStrong?: boolean;
  isCentered?: boolean;
  /** Makes it a heading. A screen's title is level 1. */
  heading?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color = 'text',
  isStrong,
  isCentered,
  heading,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <SystemText
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...props}
      style={[
        styles.text,
        typeStyles[variant],
        { color: colors[color] },
        isStrong && styles.strong,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], flexShrink: 1 },
  strong: { fontWeight: '600' },
  centered: { textAlign: 'center' },
});
