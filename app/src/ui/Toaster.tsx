import { Toaster as BurntToaster } from 'burnt/web';
import type { ReactNode } from 'react';
import { typeStyles } from './Text';
import { radius, useTheme } from './theme';

/** Where toasts appear in a browser. On a phone it draws nothing, since they are native. */
export function Toaster(): ReactNode {
  const { scheme, colors } = useTheme();
  const style = {
    background: colors.surface,
    color: colors.text,
    borderColor: colors.hairline,
    borderRadius: radius.card,
    fontSize: typeStyles.detail.fontSize,
    gap: 14,
  };
  // Below the navigation bar, so that Back stays within reach.
  const offset = { top: 60 };
  return (
    <BurntToaster
      position="top-center"
      theme={scheme}
      offset={offset}
      mobileOffset={offset}
      toastOptions={{ style }}
      style={{ fontFamily: 'inherit' }}
    />
  );
}
