export const strings = {
  welcome: 'Keep the best of your photos',
  request: 'Photo Cleaner needs full access to your photo library to compare your shots.',
  picks: { title: 'Pick the best', detail: 'Turn a whole trip into a post or a book.' },
  cleans: {
    title: 'Clean up safely',
    detail: 'Find copies and failed shots. Nothing is deleted until you approve it.',
  },
  privacy: { title: 'Stays on your device', detail: 'All analysis runs here. Your photos never leave this device.' },
  allow: 'Allow access',
  denied: 'No access to your photos',
  deniedHelp:
    'In Settings, choose Photos, then Full Access. Your photos are analysed on this device and never leave it.',
  limited: 'Access is limited to some photos',
  limitedHelp: 'With full access, Photo Cleaner can find every copy and open your albums.',
  manage: 'Manage selection',
  openSettings: 'Open Settings',
} as const;
