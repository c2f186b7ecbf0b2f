import { recall } from '@photo-cleaner/core/analysis/cache';
import { isAnalysed } from '@photo-cleaner/core/analysis/record';
import type { Face } from '@photo-cleaner/core/model/analysis';
import type { AssetId, PhotoRef } from '@photo-cleaner/core/model/photo';
import type { Ports } from '@photo-cleaner/core/ports';
import { useMemo } from 'react';
import { usePlatform } from '../../platform/PlatformContext';
import { useLoad, type Load } from '../../ui/useLoad';
import { strings } from './strings';

export interface Details {
  photo: PhotoRef;
  /** From left to right, so that two frames list the same people in the same order. */
  faces: readonly Face[];
}

async function detailsOf(assetId: AssetId, ports: Ports): Promise<Details> {
  const [photo] = await ports.library.read([assetId]);
  if (!photo) throw new Error(strings.gone);
  const finding = (await recall([photo], ports)).get(photo);
  const faces = finding && isAnalysed(finding) ? finding.faces : [];
  return { photo, faces: faces.slice().sort((a, b) => a.box.x - b.box.x) };
}

export function useDetails(assetId: AssetId | undefined): Load<Details> {
  const platform = usePlatform();
  return useLoad(
    useMemo(() => (assetId === undefined ? null : () => detailsOf(assetId, platform)), [assetId, platform]),
  );
}
