import type { AlbumId, AssetId } from '../model/photo';
import type { CleanupSweep, Removal } from '../model/sweep';
import type { PhotoLibrary, Ports } from '../ports';
import { storedSweeps } from '../storage/userData';
import { addTo, sumOf } from '../work/collections';
import { messageOf } from '../work/errors';
import { interruptedText } from './messages';
import { saveSweep } from './sweepRecords';

export interface Settlement {
  sweep: CleanupSweep;
  went: number;
  stayed: number;
  /** What went wrong after the photos had gone. It must not hide that they went. */
  problems: string[];
}

async function joinAlbums(went: readonly Removal[], library: PhotoLibrary): Promise<void> {
  const joining = new Map<AlbumId, AssetId[]>();
  for (const { keeperId, albumIds } of went) {
    if (keeperId !== null) for (const albumId of albumIds) addTo(joining, albumId, keeperId);
  }
  const refusals: unknown[] = [];
  for (const [albumId, ids] of joining) {
    await library.addToAlbum(albumId, [...new Set(ids)]).catch((error: unknown) => refusals.push(error));
  }
  if (refusals.length > 0) throw refusals[0];
}

/** Asks the library which of the pending photos really went, and records that. Rejects where it cannot tell. */
export async function settle(before: CleanupSweep, ports: Pick<Ports, 'library' | 'storage'>): Promise<Settlement> {
  const remaining = await ports.library.read(before.pending.map(({ assetId }) => assetId));
  const stayed = new Set(remaining.map(({ assetId }) => assetId));
  const went = before.pending.filter(({ assetId }) => !stayed.has(assetId));
  const sweep: CleanupSweep = {
    ...before,
    state: before.state === 'confirmed' && stayed.size === 0 ? 'deleted' : before.state,
    pending: [],
    deleted: [...before.deleted, ...went],
    bytesFreed: before.bytesFreed + sumOf(went, ({ byteSize }) => byteSize),
    finishedAt: went.length > 0 || stayed.size === 0 ? Date.now() : before.finishedAt,
  };
  const problems: string[] = [];
  const note = (what: string) => (error: unknown) => problems.push(`${what} ${messageOf(error)}`);
  await joinAlbums(went, ports.library).catch(note("Couldn't add the kept photos to every album."));
  await saveSweep(sweep, ports.storage).catch(note("Couldn't record this cleanup."));
  return { sweep, went: went.length, stayed: stayed.size, problems };
}

/** Run at every start. Gives a sentence for each deletion that a crash cut off. */
export async function settleInterrupted(ports: Pick<Ports, 'library' | 'storage'>): Promise<string[]> {
  const notes: string[] = [];
  for (const sweep of await storedSweeps(ports.storage).all()) {
    if (sweep.pending.length === 0) continue;
    const { went, stayed, problems } = await settle(sweep, ports);
    notes.push(interruptedText(went, stayed), ...problems);
  }
  return notes;
}
