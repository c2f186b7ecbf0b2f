import { KEEP_COUNT } from '@photo-cleaner/core/cleanup/proposals';
import type { Mix, Strictness } from '@photo-cleaner/core/model/options';

interface Option {
  label: string;
  detail: string;
}

const keeps = (count: number): string => `Keeps ${count === 1 ? 'only the best' : `the best ${count}`} of each set`;

export const MIX_OPTIONS: Record<Mix, Option> = {
  best: { label: 'Best', detail: 'The best shots only' },
  balanced: { label: 'Balanced', detail: 'Good shots, with variety' },
  // "Story" alone is one of the dial's stops, right beneath it.
  story: { label: 'Whole story', detail: 'Spread across moments and places' },
};

export const STRICTNESS_OPTIONS: Record<Strictness, Option> = {
  conservative: { label: 'Conservative', detail: keeps(KEEP_COUNT.conservative) },
  balanced: { label: 'Balanced', detail: keeps(KEEP_COUNT.balanced) },
  aggressive: { label: 'Aggressive', detail: keeps(KEEP_COUNT.aggressive) },
};
