import * as z from 'zod';
import { MIXES, STRICTNESSES } from './options';

export const settingsSchema = z.object({
  defaultMix: z.enum(MIXES),
  defaultStrictness: z.enum(STRICTNESSES),
  lastSweepAt: z.number().nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = { defaultMix: 'balanced', defaultStrictness: 'balanced', lastSweepAt: null };
