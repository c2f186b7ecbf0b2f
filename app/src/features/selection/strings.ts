import { countText } from '@photo-cleaner/core/model/amounts';
import type { SIZE_STOPS } from '@photo-cleaner/core/selection/opening';
import { figure } from '../../ui/figure';

const photos = (count: number): string => countText(count, 'photo');

export const strings = {
  title: 'Pick the best',
  photos,
  emptyAdvice: 'Choose another album, trip or range of dates.',
  gone: 'This selection is gone.',
  goBack: 'Go back',

  size: {
    label: 'Number of photos',
    outOf: (total: number) => `of ${figure(total)}`,
    spoken: (size: number, total: number) => `${figure(size)} of ${photos(total)}`,
    fewer: 'Fewer photos',
    more: 'More photos',
    type: 'Type a number',
    question: 'How many photos?',
    field: (total: number) => `From 1 to ${figure(total)}`,
    invalid: 'Type a whole number, 1 or more.',
    set: 'Done',
    stops: { post: 'Post', story: 'Story', book: 'Book' } satisfies Record<keyof typeof SIZE_STOPS, string>,
    stop: (size: number, name: string) => `${size} ${name} size`,
  },
  mix: 'Mix',
  mixShortcut: (name: string) => `${name} mix`,
  diversity: 'Diversity',
  diversityUnset: 'Not set',
  views: { others: 'Not chosen', groups: 'Show groups', sections: 'By day' },
  hint: {
    phone: 'Touch and hold a photo to keep or cut it.',
    computer: 'Hold or right-click a photo to keep or cut it.',
  },
  noGroups: 'No look-alikes lie behind these photos.',
  allChosen: 'Every photo is chosen.',
  timeline: {
    label: 'Days and places',
    picks: (count: number, total: number) => `${figure(count)} of ${figure(total)} chosen`,
    hint: 'Scrolls to these photos',
  },
  states: { kept: 'Kept', cut: 'Cut', chosen: 'Chosen', leftOut: 'Not chosen' },
  lookAlike: 'Look-alike',
  pins: { keep: 'Keep', cut: 'Cut', reset: 'Reset' },
  pinEffects: {
    keep: 'Always in this selection',
    cut: 'Never in this selection',
    reset: 'Let the ranking decide',
  },
  view: 'View full screen',
  compare: (count: number) => `Compare with ${countText(count, 'look-alike')}`,

  notes: {
    raised: (size: number) => `The size is now ${figure(size)}, to hold every photo that you kept.`,
    dropped: (count: number) =>
      `${photos(count)} deleted or moved elsewhere ${count === 1 ? 'was' : 'were'} dropped from this selection.`,
    hidden: (count: number) =>
      `${photos(count)} of this selection can't be reached now, and will be back once ${count === 1 ? 'it' : 'they'} can.`,
    stale: "Couldn't check your library for changes",
  },
  album: {
    action: 'Save as album',
    name: 'Album name',
    unnamed: 'Give the album a name.',
    save: (count: number) => `Save ${photos(count)}`,
    effect: {
      phone: 'Makes a new album in Photos. It takes no extra space.',
      computer: 'Copies the photos into a new folder in your library. The originals stay where they are.',
    },
    needsFullAccess: 'Making an album needs access to all your photos.',
    openSettings: 'Open Settings',
    done: 'Album saved',
    holds: (count: number, name: string) => `${photos(count)} in ${name}`,
    failed: "Couldn't save the album",
  },
  favorites: {
    action: 'Mark favorites',
    done: 'Marked as favorites',
    failed: "Couldn't mark the favorites",
  },
  share: {
    action: 'Share',
    done: { shared: 'Shared', downloaded: 'Downloaded as a zip' },
    failed: "Couldn't share the photos",
  },
} as const;
