const APP_NAME = 'Photo Selection Cleaner';

export const strings = {
  windowTitle: (screen?: string) => (screen ? `${screen} – ${APP_NAME}` : APP_NAME),
  startFailed: "Couldn't start",
  saveFailed: "Couldn't save your last change",
  crashed: (cause: string) => `This screen could not be shown. ${cause}`,
} as const;
