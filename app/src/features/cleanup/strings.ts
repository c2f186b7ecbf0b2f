import type { ReviewTotals } from '@photo-cleaner/core/cleanup/reviewSummary';
import { bytesText, countText } from '@photo-cleaner/core/model/amounts';
import type { Category, Scope } from '@photo-cleaner/core/model/options';
import type { Removal } from '@photo-cleaner/core/model/sweep';
import { figure } from '../../ui/figure';

export const RECOVERY_DAYS = 30;

function itemsText(count: number, videos: number): string {
  const parts = [
    (count > videos || videos === 0) && countText(count - videos, 'photo'),
    videos > 0 && countText(videos, 'video'),
  ];
  return parts.filter(Boolean).join(' and ');
}

export function removedText(removals: readonly Removal[]): string {
  return itemsText(removals.length, removals.filter(({ section }) => section === 'videos').length);
}

function markedText({ count, bySection }: ReviewTotals): string {
  return itemsText(count, bySection.get('videos')?.count ?? 0);
}

export const strings = {
  home: {
    continueReview: 'Continue review',
    history: 'History',
    historyDetail: 'What went, and how to get it back',
  },
  setup: {
    title: 'Clean up',
    scope: 'Photos',
    scopes: {
      all: 'Whole library',
      sinceLast: 'New since last sweep',
      fromDate: 'From a date',
    } satisfies Record<Scope, string>,
    since: (day: string) => `Last sweep ${day}`,
    neverSwept: 'No sweep yet, so the whole library',
    from: 'From',
    freeScope: (days: number) => `Last ${days} days`,
    freeNote: (days: number) => `The free version cleans up photos from the last ${days} days.`,
    upgrade: 'Unlock the whole library with Pro',
    strictness: 'Strictness',
    categories: 'Look for',
    categoryDetails: {
      exact: 'The same file more than once',
      resaved: 'Smaller or converted versions',
      burst: 'The frames left over from a burst',
      near: 'Several tries at the same shot',
      blurry: 'Shaken or out of focus',
      eyes: 'Someone blinked',
      failed: 'Black, blown out or pocket shots',
    } satisfies Record<Category, string>,
    promise: 'Favorites are never proposed, and nothing is deleted until you confirm.',
    noCategory: 'Turn on at least one thing to look for.',
    run: 'Run',
    replaceQuestion: 'Start a new cleanup?',
    replaceHelp: 'This ends the review that you have open. Nothing is deleted, and photos that you kept stay kept.',
    replace: 'Start new',
  },
  title: 'Review',
  none: 'No review in progress',
  noneHelp: 'Run a cleanup to find copies, bursts and failed shots.',
  start: 'Start a cleanup',
  done: 'Done',
  judged: (count: number) =>
    count === 0 ? 'There were no photos to look at.' : `Nothing to propose among ${countText(count, 'photo')}.`,
  hint: 'Tap a photo to keep or mark it, or its corner to compare.',
  space: 'Space by category',
  upTo: (size: string) => `up to ${size}`,
  toDelete: (totals: ReviewTotals) => (totals.count === 0 ? 'Nothing to delete' : `${markedText(totals)} to delete`),
  frees: ({ bytes, isEstimated }: ReviewTotals) => `Frees ${bytesText(bytes, isEstimated)}`,
  share: (marked: number, count: number) =>
    marked === 0
      ? `Keeping ${count === 1 ? 'it' : `all ${figure(count)}`}`
      : `${figure(marked)} of ${figure(count)} to delete`,
  extraHelp: 'Tap any that can go',
  standings: { kept: 'Kept', marked: 'To delete', favorite: 'Favorite', undeletable: 'Locked', spared: 'Spared' },
  locks: { favorite: 'Always kept', undeletable: "Can't be deleted from here", spared: 'Your library changed' },
  keepers: { best: 'Best shot', runnerUp: 'Runner-up', original: 'Original', chosen: 'Your keeper' },
  toggleHints: { kept: 'Marks it to delete', marked: 'Keeps it' },
  lookAlikes: 'Look-alikes',
  setOf: (name = 'look-alikes') => `set of ${name}`,
  wholeSet: 'No photo of this set stays',
  wholeSets: (count: number) => `${countText(count, 'set')} will lose every photo`,
  sure: (count: number) => countText(count, 'identical copy', 'identical copies'),
  sureHelp: 'One of each stays',
  noPicture: 'Videos have no preview here.',
  keep: 'Keep',
  keepThis: 'Keep this',
  deleteThis: 'Delete this',
  keepAll: 'Keep all',
  deleteAll: 'Delete all',
  markProposed: 'Mark proposed',
  view: 'View',
  compare: 'Compare',
  continue: 'Continue',
  discard: {
    action: 'Discard',
    question: 'Discard this cleanup?',
    help: 'Nothing more is deleted, and photos that you kept stay kept.',
    confirm: 'Discard cleanup',
  },
  keys: {
    toggle: 'Keep or delete the photo',
    nextSet: 'Next set',
    previousSet: 'Previous set',
    inSet: (action: string) => `${action} in the set`,
    inSection: (action: string) => `${action} in the section`,
    view: 'View and compare',
    fold: 'Show or hide identical copies',
  },
  swipe: {
    title: 'Set by set',
    position: (index: number, count: number) => `Set ${figure(index + 1)} of ${figure(count)}`,
    hint: 'Swipe left to delete, right to keep',
    promise: 'Nothing is deleted until you confirm.',
    accept: (count: number) => `Delete ${figure(count)}`,
    finished: 'That was the last set',
  },
  confirmation: {
    title: 'Confirm',
    question: (totals: ReviewTotals) => `Delete ${markedText(totals)}?`,
    delete: (totals: ReviewTotals) => `Delete ${markedText(totals)}`,
    wholeSet: 'All go',
    wholeSetsHelp: 'You marked the best photo too, so no look-alike stays in its place.',
    recovery: {
      phone: `They stay in Recently Deleted for ${RECOVERY_DAYS} days. The space comes back once that empties.`,
      computer: 'They go to the system trash, and can be restored from there. The space comes back once you empty it.',
    },
    sharedLibrary: 'Photos in an iCloud Shared Library are deleted for everyone.',
    declined: 'Nothing was deleted. Your list is ready when you are.',
    askAgain: 'Check the list again',
    nothingHelp: 'Finish to record this sweep. Photos that you kept are not proposed again.',
    finish: 'Finish',
    checking: 'Checking your library…',
    deleting: 'Deleting…',
    deleted: (items: string) => `Deleted ${items}`,
    wentTo: {
      phone: (size: string) => `Moved ${size} to Recently Deleted`,
      computer: (size: string) => `Moved ${size} to the trash`,
    },
    finished: 'Sweep recorded',
  },
  history: {
    title: 'History',
    empty: 'Nothing deleted yet',
    emptyHelp: 'After a cleanup, this lists what went and how to get it back.',
    sweeps: 'Cleanups',
    recovery: 'Getting photos back',
    places: { phone: 'Recently Deleted', computer: 'System trash' },
    steps: {
      phone: `In Photos, open Recently Deleted under Utilities, select the photos and tap Recover. They stay there for ${RECOVERY_DAYS} days.`,
      computer:
        'Open the Trash or Recycle Bin, select the files and choose Put Back or Restore. They stay there until it is emptied.',
    },
    recoverableUntil: (day: string) => `Recoverable until ${day}`,
    expired: `More than ${RECOVERY_DAYS} days ago, so no longer recoverable`,
  },
} as const;
