import type { AssetId } from '@photo-cleaner/core/model/photo';
import type { PhotoEngine } from '../../../modules/photo-engine/src/types';
import { rethrowAsSentence } from './engineErrors';

export async function sharePhotos(engine: PhotoEngine, ids: readonly AssetId[]): Promise<'shared' | 'cancelled'> {
  const files = await engine.exportFiles(ids).catch(rethrowAsSentence);
  return (await engine.presentShareSheet(files).catch(rethrowAsSentence)) ? 'shared' : 'cancelled';
}
