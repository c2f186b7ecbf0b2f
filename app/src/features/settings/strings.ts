export const strings = {
  title: 'Settings',
  defaultMix: 'Default mix',
  defaultStrictness: 'Default strictness',
  storedData: 'Stored data',
  resetCache: {
    label: 'Reset analysis cache',
    question: 'Reset the analysis cache?',
    message: 'Your photos will be analysed again when they are next needed. Your selections and choices stay.',
    confirm: 'Reset',
    done: 'Analysis cache reset',
  },
  forgetKeeps: {
    label: 'Forget kept photos',
    question: 'Forget which photos you kept?',
    message: 'Photos that you chose to keep in earlier cleanups may be proposed again. Nothing is deleted now.',
    confirm: 'Forget',
    done: 'Kept photos forgotten',
  },
  about: 'About',
  privacy: {
    label: 'Privacy',
    detail:
      'All analysis runs on this device, and your photos never leave it. There is no account, and there are no ads, no analytics and no tracking.',
  },
  placeNames: {
    label: 'Place names',
    detail: 'From a table inside the app, adapted from GeoNames (geonames.org) under the CC BY 4.0 licence.',
  },
} as const;
