import * as z from 'zod';
import { CATEGORIES, SCOPES, SECTIONS, STRICTNESSES } from './options';
import type { Review } from './review';

const ids = z.array(z.string());

const removalSchema = z.object({
  assetId: z.string(),
  fileName: z.string(),
  byteSize: z.number(),
  section: z.enum(SECTIONS),
  keeperId: z.string().nullable(),
  /** The albums that it is in and its keeper is not. */
  albumIds: ids,
});
export type Removal = z.infer<typeof removalSchema>;

export const sweepSchema = z.object({
  id: z.string(),
  scope: z.enum(SCOPES),
  fromDate: z.iso.date().nullable(),
  strictness: z.enum(STRICTNESSES),
  categories: z.array(z.enum(CATEGORIES)),
  state: z.enum(['draft', 'reviewing', 'confirmed', 'deleted', 'failed', 'cancelled']),
  listedAt: z.number(),
  proposedIds: ids,
  userKeptIds: ids,
  /** Marked for deletion by the user, though not proposed. */
  userDeletedIds: ids,
  /** Taken off the list by the last look at the library. They cannot be marked again in this sweep. */
  sparedIds: ids,
  /** Stored before the system is asked to delete, so that a crash can be settled. */
  pending: z.array(removalSchema),
  deleted: z.array(removalSchema),
  bytesFreed: z.number(),
  finishedAt: z.number().nullable(),
});
export type CleanupSweep = z.infer<typeof sweepSchema>;

export type SweepSetup = Pick<CleanupSweep, 'scope' | 'fromDate' | 'strictness' | 'categories'>;
export type Decisions = Pick<CleanupSweep, 'userKeptIds' | 'userDeletedIds'>;

export interface OpenSweep {
  sweep: CleanupSweep;
  review: Review;
}
