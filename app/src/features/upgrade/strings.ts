import { FREE_LIMITS } from '@photo-cleaner/core/tier/limits';

const { selectionSize, cleanupDays } = FREE_LIMITS;

export const strings = {
  title: 'Upgrade',
  close: 'Close',
  name: 'Photo Cleaner Pro',
  offer: 'One purchase, with no subscription.',
  size: {
    title: 'Selections of any size',
    detail: `Enough for a whole book. Free selections hold up to ${selectionSize} photos.`,
  },
  reach: {
    title: 'Clean your whole library',
    detail: `Back to your first photo. Free cleanups cover the last ${cleanupDays} days.`,
  },
  mix: { title: 'Fine-tune every mix', detail: 'Slide between the best shots and the most variety.' },
  buy: (price?: string) => (price ? `Buy for ${price}` : 'Buy'),
  restore: 'Restore purchases',
  unlocked: 'Pro is unlocked',
  pending: 'Your purchase is waiting for approval. Pro unlocks as soon as it goes through.',
  nothingToRestore: 'No purchase of Pro was found for this account.',
  status: {
    pro: { label: 'Pro', value: 'Active' },
    free: { label: 'Free plan', value: 'Upgrade' },
  },
} as const;
