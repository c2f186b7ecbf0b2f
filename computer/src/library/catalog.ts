import {
  type Album,
  type AlbumId,
  type AssetId,
  compareText,
  hasSubtype,
  type PhotoRef,
} from '@photo-cleaner/core/model/photo';
import type { Listing, OnProgress } from '@photo-cleaner/core/ports';
import { addTo } from '@photo-cleaner/core/work/collections';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { copiesIn } from './albumMarker';
import { familiesOf } from './families';
import { folderOf, nameOf } from './fileNames';
import { libraryPathOf, type Obstacle, readAllFolders, readFolders } from './folders';
import { type Item, readItems, whySkipped, withLinks } from './items';
import type { Marks } from './marks';
import { loadOverview, type Overview, saveOverview } from './overview';
import { photoRefOf, type Surroundings } from './photoRef';
import type { Presence } from './presence';
import type { Disk } from './readFiles';
import { zoneSpansOf } from './timeline';

export interface Catalog extends Disk {
  marks: Marks;
  presence: Presence;
}

export interface Found {
  items: Item[];
  overview: Overview;
}

export interface Walk extends Found {
  obstacles: Obstacle[];
}

export async function findAll(catalog: Catalog, onProgress?: OnProgress): Promise<Walk> {
  const folders = await readAllFolders(catalog.root);
  const all = await readItems(
    catalog,
    folders.flatMap(({ files }) => familiesOf(files)),
    onProgress,
  );
  await catalog.presence.noteListed(folders);
  // Asked last, since a drive can vanish during the walk.
  const unplugged = await catalog.presence.unplugged();
  rejectIfAnyIsIn(unplugged, ['']);
  const overview = {
    zones: zoneSpansOf(all),
    savedAlbums: folders.filter(({ isSavedAlbum }) => isSavedAlbum).map(({ path }) => path),
    links: all.filter(({ links }) => links.length > 0).map((item) => withLinks(item).map(({ main }) => main.path)),
  };
  await saveOverview(catalog.cache, overview);
  const obstacles = [...unplugged, ...folders.flatMap((folder) => folder.obstacles)];
  const items = all.filter((item) => {
    const cause = whySkipped(item);
    if (cause) obstacles.push({ path: item.main.path, cause });
    return !cause;
  });
  return { items, overview, obstacles };
}

function rejectIfAnyIsIn(unplugged: readonly Obstacle[], ids: readonly AssetId[]): void {
  const obstacle = unplugged.find(({ path }) => path === '' || ids.some((id) => id.startsWith(`${path}/`)));
  if (obstacle) throw new Error(obstacle.cause);
}

/**
 * In the order of `ids`, without what is gone or no longer a picture. An id is only ever compared with the names that
 * the system lists, and never opened, so none can lead out of the library.
 */
export async function find(catalog: Catalog, ids: readonly AssetId[]): Promise<Found> {
  const overview = await loadOverview(catalog.cache);
  const asked = new Set(ids);
  const linked = overview.links?.filter((paths) => paths.some((path) => asked.has(path))) ?? [];
  const paths = new Set([...ids, ...linked.flat()]);
  const folders = await readFolders(catalog.root, ['', ...Array.from(paths, folderOf)]);
  const families = folders.flatMap(({ files }) => familiesOf(files));
  const nearby = await readItems(
    catalog,
    families.filter(({ media }) => media.some(({ path }) => paths.has(path))),
  );
  rejectIfAnyIsIn(await catalog.presence.unplugged(), ids);
  if (!overview.links && nearby.some(({ main }) => main.state.hasHardLinks)) {
    // Nothing but a walk finds a file's other names.
    return among(await findAll(catalog), asked);
  }
  return among({ items: nearby, overview }, asked);
}

function among({ items, overview }: Found, ids: ReadonlySet<AssetId>): Found {
  const byId = new Map(items.map((item) => [item.main.path, item]));
  const asked = [...ids].flatMap((id) => byId.get(id) ?? []);
  const unknown = asked.find(({ shown }) => shown.facts.isOutOfReach);
  if (unknown) throw new Error(`${unknown.main.path}: ${unknown.shown.facts.problem}`);
  return { items: asked.filter(({ shown }) => !shown.facts.problem), overview };
}

async function surroundingsOf({ root, marks }: Catalog, { zones, savedAlbums }: Overview): Promise<Surroundings> {
  const memberships = await marks.memberships();
  const wanted = new Set(await marks.wantedElsewhere());
  for (const albumId of savedAlbums) {
    const ids = (await copiesIn(join(root, albumId))).flatMap(([, original]) => libraryPathOf(root, original) ?? []);
    memberships.push({ albumId, ids });
    for (const id of ids) wanted.add(id);
  }
  const albumsOf = new Map<AssetId, AlbumId[]>();
  for (const { albumId, ids } of memberships.sort((a, b) => compareText(a.albumId, b.albumId))) {
    if (existsSync(join(root, albumId))) for (const id of ids) addTo(albumsOf, id, albumId);
  }
  return { zones, albumsOf, wanted, savedAlbums: new Set(savedAlbums), favorites: await marks.favorites() };
}

export async function photoRefsOf(catalog: Catalog, { items, overview }: Found): Promise<PhotoRef[]> {
  const surroundings = await surroundingsOf(catalog, overview);
  return items.map((item) => photoRefOf(item, surroundings));
}

export async function listingOf(catalog: Catalog, walk: Walk): Promise<Listing> {
  const all = await photoRefsOf(catalog, walk);
  all.sort((a, b) => compareText(a.assetId, b.assetId));
  const photos = all.filter((photo) => !hasSubtype(photo, 'video'));
  const albumIds = new Set(photos.flatMap((photo) => photo.albumIds));
  return {
    photos,
    videos: all.filter((photo) => hasSubtype(photo, 'video')),
    albums: [...albumIds].sort(compareText).map(albumAt),
    skipped: walk.obstacles
      .sort((a, b) => compareText(a.path, b.path))
      .map(({ path, cause }) => ({ assetId: path, fileName: nameOf(path), cause })),
  };
}

export function albumAt(folder: string): Album {
  return { id: folder, name: folder };
}
