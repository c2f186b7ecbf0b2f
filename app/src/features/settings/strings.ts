import { KEEP_COUNT } from '@photo-cleaner/core/cleanup/proposals';
import type { Mix, Strictness } from '@photo-cleaner/core/model/options';
import { strings as selection } from '../selection/strings';

interface Option {
  label: string;
  detail: string;
}

const keeps = (count: number): string => `Keeps ${count === 1 ? 'only the best' : `the best ${count}`} of each set`;

export const strings = {
  title: 'Settings',
  defaultMix: 'Default mix',
  mixes: {
    best: { label: selection.mixes.best, detail: 'The best shots only' },
    balanced: { label: selection.mixes.balanced, detail: 'Good shots, with variety' },
    story: { label: selection.mixes.story, detail: 'Spread across moments and places' },
  } satisfies Record<Mix, Option>,
  defaultStrictness: 'Default strictness',
  strictnesses: {
    conservative: { label: 'Conservative', detail: keeps(KEEP_COUNT.conservative) },
    balanced: { label: 'Balanced', detail: keeps(KEEP_COUNT.balanced) },
    aggressive: { label: 'Aggressive', detail: keeps(KEEP_COUNT.aggressive) },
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
