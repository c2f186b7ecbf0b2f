import { TIDY } from '@photo-cleaner/core/cleanup/messages';
import { bytesText, countText } from '@photo-cleaner/core/model/amounts';
import { CATEGORIES, SECTION_TITLES, type Category } from '@photo-cleaner/core/model/options';
import { REASON_TEXTS, type Review } from '@photo-cleaner/core/model/review';
import { sumOf } from '@photo-cleaner/core/work/collections';
import { withSkipped, type Report } from '../report';
import { columns } from '../terminal';

interface Entry {
  path: string;
  category: Category;
  reason: string;
  bytes: number;
  keeper: string | null;
}

const bytesOf = (entries: readonly Entry[]): number => sumOf(entries, ({ bytes }) => bytes);

function sectionOf(category: Category, proposals: readonly Entry[]): string[] {
  const entries = proposals.filter((entry) => entry.category === category);
  if (entries.length === 0) return [];
  return [
    `${SECTION_TITLES[category]}: ${countText(entries.length, 'photo')}, ${bytesText(bytesOf(entries))}`,
    ...columns(entries.map(({ path, reason, keeper }) => [path, reason, keeper === null ? '' : `keeps ${keeper}`])),
    '',
  ];
}

export function cleanReport({ sets, skipped, judgedCount }: Review): Report {
  const proposals = sets.flatMap(({ items }) =>
    items.flatMap(({ assetId: path, byteSize: bytes, proposal }): Entry[] =>
      proposal
        ? [
            {
              path,
              category: proposal.category,
              reason: REASON_TEXTS[proposal.reason],
              bytes,
              keeper: proposal.keeperId,
            },
          ]
        : [],
    ),
  );
  function summary(): string[] {
    if (proposals.length === 0) return [`Looked at ${countText(judgedCount, 'photo')}. ${TIDY}`];
    return [
      ...CATEGORIES.flatMap((category) => sectionOf(category, proposals)),
      `${proposals.length} of ${countText(judgedCount, 'photo')} could go, freeing ${bytesText(bytesOf(proposals))}.`,
    ];
  }
  return withSkipped({ json: () => ({ proposals, bytesToFree: bytesOf(proposals) }), summary }, skipped);
}
