export const strings = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  dismiss: 'Dismiss',
  loading: 'Loading…',
  retry: 'Try again',
  failed: 'Something went wrong',
  shortcuts: 'Keyboard shortcuts',
  undo: 'Undo',
  redo: 'Redo',
  moves: { Left: 'Previous photo', Right: 'Next photo', Up: 'Photo above', Down: 'Photo below' },
} as const;
