import * as z from 'zod';
import { MIXES } from './options';

const ids = z.array(z.string());

const sourceSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('album'), albumId: z.string() }),
  z.object({ type: z.literal('trip'), from: z.iso.date(), to: z.iso.date(), assetIds: ids }),
  z.object({ type: z.literal('range'), from: z.iso.date(), to: z.iso.date() }),
  z.object({ type: z.literal('shared'), assetIds: ids }),
]);
export type Source = z.infer<typeof sourceSchema>;

export const selectionSchema = z.object({
  id: z.string(),
  name: z.string(),
  source: sourceSchema,
  size: z.int().positive(),
  mix: z.enum(MIXES),
  diversity: z.int().min(0).max(100).nullable(),
  pinnedIn: ids,
  pinnedOut: ids,
  resultIds: ids,
  savedAlbumId: z.string().nullable(),
  createdAt: z.number(),
  updatedAt: z.number(),
});
export type Selection = z.infer<typeof selectionSchema>;

/** All that decides which photos of a source are picked. */
export type Choice = Pick<Selection, 'size' | 'mix' | 'diversity' | 'pinnedIn' | 'pinnedOut'>;
