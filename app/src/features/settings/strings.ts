import type { Mix, Strictness } from '@photo-cleaner/core/model/options';

interface Option {
  label: string;
  detail: string;
}

export const strings = {
  title: 'Settings',
  defaultMix: 'Default mix',
  mixes: {
    best: { label: 'Best', detail: 'The best shots only' },
    balanced: { label: 'Balanced', detail: 'Good shots, with variety' },
    story: { label: 'Story', detail: 'Spread across moments and places' },
  } satisfies Record<Mix, Option>,
  defaultStrictness: 'Default strictness',
  strictnesses: {
    conservative: { label: 'Conservative', detail: 'Keeps the best 3 of each set' },
    balanced: { label: 'Balanced', detail: 'Keeps the best 2 of each set' },
    aggressive: { label: 'Aggressive', detail: 'Keeps only the best of each set' },
  } satisfies Record<Strictness, Option>,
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
