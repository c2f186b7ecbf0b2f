import { measurePixels } from '../../../../computer/src/analyzer/pixelPass';
import type { KeyRecord, MeasuringResult, PhotoEngine } from '../../../modules/photo-engine/src/types';
import { listenerIn, nativeError, phone, type Asset } from './phone';

const DEVICE_ZONE = 'America/New_York';
let serial = 0;
let cancels = 0;
let wantedKeys: readonly KeyRecord[] = [];
const keyListeners = new Set<(key: KeyRecord) => void>();

const inReach = () =>
  phone.assets.filter(
    ({ isInLibrary, isChosen }) => !isInLibrary || phone.access === 'full' || (phone.access === 'limited' && isChosen),
  );

function inLibrary() {
  if (!phone.isLibraryAvailable) throw nativeError('ERR_LIBRARY_UNAVAILABLE');
  return inReach().filter((asset) => asset.isInLibrary);
}

function found(ids: readonly string[], among = inReach()) {
  const byId = new Map(among.map((asset) => [asset.id, asset]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}

function toChange(ids: readonly string[]) {
  const assets = found(ids, inLibrary());
  if (assets.length < ids.length) throw nativeError('ERR_PHOTO_MISSING');
  if (!phone.hasSpace) throw nativeError('ERR_UNEXPECTED', 'PHPhotosErrorDomain error 3305');
  return assets;
}

function printOf(scene: number) {
  const frequency = phone.vision === 'constantPrint' ? 1 : scene;
  return Array.from({ length: 768 }, (_, i) => Math.sin(frequency * i * i) / Math.sqrt(384));
}

function pixelsOf(scene: number) {
  const [width, height] = [128, 96];
  const data = Uint8Array.from({ length: 3 * width * height }, (_, i) => {
    const [x, y] = [Math.floor(i / 3) % width, Math.floor(i / 3 / width)];
    return 128 + 90 * Math.sin(scene * ((x >> 4) ** 2 + 3 * (y >> 4) ** 2) + (i % 3));
  });
  return measurePixels({ data, width, height });
}

function measured(asset: Asset | undefined): MeasuringResult {
  if (!asset) return { measurements: null, failure: 'missing' };
  if (asset.onDevice === 'nothing') return { measurements: null, failure: 'noPreview' };
  if (phone.vision === 'fails') return { measurements: null, failure: 'vision' };
  const seen = {
    pixels: pixelsOf(asset.scene),
    faces: asset.faces,
    salientBox: null,
    visionPrint: printOf(asset.scene),
  };
  return { measurements: { ...seen, isFullPreview: asset.onDevice === 'everything' }, failure: null };
}

function minutesEastOfUtc(time: number, timeZone: string) {
  const clock = new Date(time).toLocaleString('sv', { timeZone });
  return Math.round((Date.parse(`${clock.replace(' ', 'T')}Z`) - time) / 60_000);
}

export const photoEngine: PhotoEngine = {
  listAssetIds: async () => inLibrary().map(({ id }) => id),
  findAssetIds: async ({ width, height, earliest, latest }) =>
    inLibrary()
      .filter((asset) => asset.width === width && asset.height === height)
      .filter(({ createdAt }) => createdAt !== null && createdAt >= earliest && createdAt <= latest)
      .map(({ id }) => id),
  listAlbums: async () => (phone.access === 'full' ? phone.albums : []),
  readAssets: async (ids) => found(ids).map((asset) => ({ ...asset })),
  readFiles: async (ids) =>
    found(ids).map(({ id, fileName, byteSize, hasRaw, header, onDevice }) => {
      phone.log.filesRead.push(id);
      return { id, fileName, byteSize, hasRaw, header: onDevice === 'everything' ? header : null };
    }),
  digestFiles: async (ids) =>
    found(ids).map(({ id, contents, onDevice }) => ({ id, digests: onDevice === 'everything' ? [...contents] : null })),
  utcOffsets: async (times) => times.map(({ time, zone }) => minutesEastOfUtc(time, zone ?? DEVICE_ZONE)),

  async createAlbum(name, ids) {
    const album = { id: `album-${++serial}`, name, assetIds: toChange(ids).map(({ id }) => id) };
    phone.albums.push(album);
    return album.id;
  },
  async addToAlbum(albumId, ids) {
    const album = phone.albums.find(({ id }) => id === albumId);
    if (!album) throw nativeError('ERR_ALBUM_MISSING');
    album.assetIds = [...new Set([...album.assetIds, ...toChange(ids).map(({ id }) => id)])];
  },
  async markFavorites(ids) {
    for (const asset of toChange(ids)) Object.assign(asset, { isFavorite: true, modifiedAt: asset.modifiedAt + 1 });
  },
  async deleteAssets(ids) {
    const assets = toChange(ids);
    phone.log.deletePrompts++;
    if (phone.answer === 'none') return new Promise(() => {});
    if (phone.answer === 'decline') return false;
    const bursts = assets.filter((asset) => asset.representsBurst).map((asset) => asset.burstId);
    phone.assets = phone.assets.filter((asset) => !assets.includes(asset) && !bursts.includes(asset.burstId));
    return true;
  },

  keepSharedFiles: async (urls) =>
    urls.map((url) => {
      const id = `shared-${++serial}`;
      phone.assets.push({ ...phone.inbox[url]!, id, isInLibrary: false, createdAt: null, allowsDelete: false });
      return id;
    }),
  async discardSharedFiles(ids) {
    phone.assets = phone.assets.filter(({ id, isInLibrary }) => isInLibrary || !ids.includes(id));
  },
  async importSharedFile(id) {
    const copy = { ...found([id])[0]!, id: `imported-${++serial}`, isInLibrary: true, allowsDelete: true };
    phone.assets.push(copy);
    return copy.id;
  },
  async exportFiles(ids) {
    if (found(ids).some(({ onDevice }) => onDevice !== 'everything')) throw nativeError('ERR_ONLY_IN_CLOUD');
    return found(ids).map(({ fileName }) => `file:///${fileName}`);
  },
  async presentShareSheet(urls) {
    if (phone.answer === 'allow') phone.log.shared = [...urls];
    return phone.answer === 'allow';
  },

  async measure(ids) {
    phone.log.batches.push(ids.length);
    const cancelsBefore = cancels;
    await new Promise((resume) => setTimeout(resume, 0));
    return ids.map((id) =>
      cancels > cancelsBefore ? { measurements: null, failure: 'cancelled' } : measured(found([id])[0]),
    );
  },
  cancelMeasuring: async () => void cancels++,
  withFullPreview: async (ids) => found(ids).flatMap(({ id, onDevice }) => (onDevice === 'everything' ? id : [])),
  async printsOfUnlikeImages() {
    if (phone.vision === 'fails') throw nativeError('ERR_VISION_FAILED');
    return [printOf(1), printOf(2)];
  },

  folderOutsideBackups: async () => '/outside-backups',

  setKeys: async (keys) => void (wantedKeys = keys),
  addListener: (_event, listener) => listenerIn(keyListeners, listener),
};

/** As UIKit does, it reports only a key that was asked for with just these modifiers. Says whether it did. */
export function pressKey(input: string, { hasCommand = false, hasShift = false } = {}) {
  const key = wantedKeys.find(
    (each) => each.input === input && each.hasCommand === hasCommand && each.hasShift === hasShift,
  );
  if (key) keyListeners.forEach((listener) => listener(key));
  return key !== undefined;
}
