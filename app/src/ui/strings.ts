export const strings = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  dismiss: 'Dismiss',
  loading: 'Loading…',
  retry: 'Try again',
  failed: 'Something went wrong',
  shortcuts: 'Keyboard shortcuts',
} as const;
