import type { Stage } from '@photo-cleaner/core/analysis/progress';
import { countText } from '@photo-cleaner/core/model/amounts';
import type { Progress } from '@photo-cleaner/core/ports';
import { figure } from '../../ui/figure';

export const strings = {
  preparing: 'Reading your photos…',
  stages: {
    analysing: 'Looking at your photos',
    comparing: 'Checking for copies',
    lookingCloser: 'Comparing look-alikes',
  } satisfies Record<Stage, string>,
  paused: 'Paused',
  count: ({ done, total }: Progress) => `${figure(done)} of ${figure(total)}`,
  reassurance: 'All of this happens on your device. If you stop, it carries on from here next time.',
  cancel: 'Cancel',
  pause: 'Pause',
  resume: 'Resume',
  failed: "Couldn't look at your photos",
  foundSoFar: 'Found so far',
  found: { lookAlikes: 'Look-alikes', blurry: 'Blurry', eyes: 'Closed eyes', failed: 'Failed' },
  unjudged: {
    title: 'Not judged',
    skipped: (count: number) => `${countText(count, 'photo')} skipped`,
    cloudOnly: (count: number) => `${countText(count, 'photo')} only in the cloud`,
    cloudCause: 'Only a small preview is on this device, too small to judge for sharpness or eyes.',
    unnamed: 'Photo in the cloud',
  },
} as const;
