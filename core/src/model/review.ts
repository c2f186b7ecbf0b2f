import * as z from 'zod';
import { CATEGORIES, SECTIONS } from './options';

export const REASON_TEXTS = {
  identical: 'Identical copy',
  smallerCopy: 'Smaller copy',
  stillCopy: 'Copy without the Live or RAW part',
  barerCopy: 'Copy with less camera data',
  resavedCopy: 'Re-saved copy',
  eyesClosed: 'Eyes closed',
  eyesLessOpen: 'Eyes less open',
  lessSharp: 'Less sharp',
  worseFraming: 'Less well framed',
  worseExposure: 'Less well exposed',
  closeCall: 'Close call',
  blurry: 'Blurry',
  nearBlack: 'Nearly black',
  blownOut: 'Blown out',
  pocket: 'Pocket shot or covered lens',
  badlyExposed: 'Badly exposed',
} as const;
export type Reason = keyof typeof REASON_TEXTS;

const proposalSchema = z.object({
  category: z.enum(CATEGORIES),
  reason: z.enum(Object.keys(REASON_TEXTS) as Reason[]),
  /** The look-alike that stays in its place, which is never itself proposed. */
  keeperId: z.string().nullable(),
});
export type Proposal = z.infer<typeof proposalSchema>;

/** A photo as it was when the review was made. */
const reviewItemSchema = z.object({
  assetId: z.string(),
  byteSize: z.number(),
  isByteSizeEstimated: z.boolean(),
  modifiedAt: z.number(),
  /** Why not even the user can mark it for deletion. */
  lock: z.enum(['favorite', 'undeletable']).nullable(),
  proposal: proposalSchema.nullable(),
});
export type ReviewItem = z.infer<typeof reviewItemSchema>;

const reviewSetSchema = z.object({
  /** The id of its first item. */
  id: z.string(),
  section: z.enum(SECTIONS),
  /** One photo that has no look-alike. */
  isAlone: z.boolean(),
  /** Best first. A photo is in one set of a review at most. */
  items: z.array(reviewItemSchema),
});
export type ReviewSet = z.infer<typeof reviewSetSchema>;

export const reviewSchema = z.object({
  sets: z.array(reviewSetSchema),
  judgedCount: z.number(),
  skipped: z.array(z.object({ assetId: z.string(), fileName: z.string(), cause: z.string() })),
  /** Cloud photos whose local preview is too small to judge. */
  cloudOnlyIds: z.array(z.string()),
});

/** What a sweep found. It never changes: the user's decisions are in the sweep. */
export type Review = z.infer<typeof reviewSchema>;
