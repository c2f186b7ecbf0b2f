import type { Stage } from '@photo-cleaner/core/analysis/progress';
import type { Progress } from '@photo-cleaner/core/ports';

export const strings = {
  preparing: 'Reading your photos…',
  stages: {
    analysing: 'Looking at your photos',
    comparing: 'Checking for copies',
    lookingCloser: 'Comparing look-alikes',
  } satisfies Record<Stage, string>,
  paused: 'Paused',
  count: ({ done, total }: Progress) => `${done.toLocaleString('en-US')} of ${total.toLocaleString('en-US')}`,
  reassurance: 'All of this happens on your device. If you stop, it carries on from here next time.',
  cancel: 'Cancel',
  pause: 'Pause',
  resume: 'Resume',
  failed: "Couldn't look at your photos",
  foundSoFar: 'Found so far',
  found: { lookAlikes: 'Look-alikes', blurry: 'Blurry', eyes: 'Closed eyes', failed: 'Failed' },
} as const;
