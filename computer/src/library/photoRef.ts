import type { AlbumId, AssetId, MediaSubtype, PhotoRef } from '@photo-cleaner/core/model/photo';
import { placeAt } from '@photo-cleaner/core/model/place';
import { sumOf } from '@photo-cleaner/core/work/collections';
import { foldersAround, isAppleEdit } from './fileNames';
import { type Item, ownFiles, whyUndeletable, withLinks } from './items';
import { isNamedAsEdit } from './sidecarNames';
import { captureTimeOf, type ZoneSpan } from './timeline';

/** What a photo's own files can't tell. */
export interface Surroundings {
  zones: readonly ZoneSpan[];
  favorites: ReadonlySet<AssetId>;
  wanted: ReadonlySet<AssetId>;
  savedAlbums: ReadonlySet<AlbumId>;
  /** Beyond the folders that a photo is in. */
  albumsOf: ReadonlyMap<AssetId, readonly AlbumId[]>;
}

const SCREENSHOT_NAME =
  /screen[ _-]?(shot|capture)|bildschirmfoto|capture d.[eé]|captura de (pantalla|tela|ecr)|schermata|schermafbeelding|снимок экрана|スクリーンショット|스크린샷|截屏|截图/i;
const PANORAMA_ASPECT = 2.5;

function subtypesOf({ main, shown, media, sidecars }: Item): MediaSubtype[] {
  if (main.kind === 'video') return ['video'];
  const { width = 0, height = 0 } = shown.facts;
  const subtypes = new Set<MediaSubtype>();
  for (const { name, kind, facts } of media) {
    if (facts.subtype) subtypes.add(facts.subtype);
    if (facts.format === 'raw') subtypes.add('raw');
    if (kind === 'video') subtypes.add('live');
    if (isAppleEdit(name) || isNamedAsEdit(name)) subtypes.add('edited');
  }
  if (sidecars.some(({ file }) => file.kind === 'aae' || file.facts.subtype === 'edited')) subtypes.add('edited');
  if (SCREENSHOT_NAME.test(main.name.normalize())) subtypes.add('screenshot');
  if (!subtypes.has('screenshot') && width >= height * PANORAMA_ASPECT) subtypes.add('panorama');
  return [...subtypes];
}

function noteCountOf({ main, sidecars }: Item): number {
  return (main.facts.noteCount ?? 0) + sumOf(sidecars, ({ file }) => 1 + (file.facts.noteCount ?? 0));
}

export function photoRefOf(item: Item, { zones, favorites, wanted, savedAlbums, albumsOf }: Surroundings): PhotoRef {
  const { main, shown, media } = item;
  const albumIds = new Set<AlbumId>();
  let isFavorite = false;
  let location = null;
  for (const place of withLinks(item)) {
    for (const album of [...foldersAround(place.main.path), ...(albumsOf.get(place.main.path) ?? [])])
      albumIds.add(album);
    for (const { path, facts } of [...place.media, ...place.sidecars.map(({ file }) => file)]) {
      isFavorite ||= facts.isFavorite === true || favorites.has(path);
      location ??= placeAt(facts.lat, facts.lon);
    }
  }
  const { createdAt, utcOffset, hasCameraTime } = captureTimeOf(item, zones);
  return {
    assetId: main.path,
    fileName: main.name,
    createdAt,
    utcOffset,
    hasCameraTime,
    modifiedAt: Math.max(...media.map(({ state }) => state.modifiedAt)),
    location,
    byteSize: sumOf(ownFiles(item), ({ state }) => state.size),
    isByteSizeEstimated: false,
    isFavorite,
    mediaSubtype: subtypesOf(item),
    burstId: main.facts.burstId ?? null,
    width: shown.facts.width ?? 0,
    height: shown.facts.height ?? 0,
    albumIds: [...albumIds],
    metadataCount: main.facts.metadataCount ?? 0,
    noteCount: noteCountOf(item),
    canDelete: !whyUndeletable(item),
    isWanted: withLinks(item).some((place) => wanted.has(place.main.path)),
    isSavedCopy: foldersAround(main.path).some((folder) => savedAlbums.has(folder)),
  };
}
