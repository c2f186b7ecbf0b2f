import { entitlementSchema, type Entitlement } from '../model/entitlement';
import { reviewSchema, type Review } from '../model/review';
import { selectionSchema, type Selection } from '../model/selection';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../model/settings';
import { sweepSchema, type CleanupSweep } from '../model/sweep';
import type { Storage } from '../ports';
import { documents, type Documents } from './documents';

const ONLY = 'current';

// Each selection and sweep is a document of its own, so that the app and the command line can run at once.

export function storedSelections(storage: Storage): Documents<Selection> {
  return documents(storage, 'selection', selectionSchema);
}

export function storedSweeps(storage: Storage): Documents<CleanupSweep> {
  return documents(storage, 'sweep', sweepSchema);
}

/** By sweep id. A review is large, so it is stored apart from the decisions, which change with every tap. */
export function storedReviews(storage: Storage): Documents<Review> {
  return documents(storage, 'review', reviewSchema);
}

export async function readSettings(storage: Storage): Promise<Settings> {
  return (await documents(storage, 'settings', settingsSchema).get(ONLY)) ?? DEFAULT_SETTINGS;
}

export async function changeSettings(storage: Storage, changes: Partial<Settings>): Promise<Settings> {
  const settings = { ...(await readSettings(storage)), ...changes };
  await documents(storage, 'settings', settingsSchema).put(ONLY, settings);
  return settings;
}

export function readEntitlement(storage: Storage): Promise<Entitlement | null> {
  return documents(storage, 'entitlement', entitlementSchema).get(ONLY);
}

export function saveEntitlement(storage: Storage, entitlement: Entitlement): Promise<void> {
  return documents(storage, 'entitlement', entitlementSchema).put(ONLY, entitlement);
}
