import { countText } from '@photo-cleaner/core/model/amounts';
import type { JudgedPhoto } from '@photo-cleaner/core/model/analysis';
import { localIsoTime } from '@photo-cleaner/core/model/time';
import { NO_PHOTOS } from '@photo-cleaner/core/selection/opening';
import { drawbackOf } from '@photo-cleaner/core/selection/pickReasons';
import type { Workspace } from '../../workspace';
import { printReport, withSkipped, type OutputOptions } from '../report';
import { surveyFolder } from '../surveyFolder';
import { columns } from '../terminal';

function entryOf({ photo, analysis }: JudgedPhoto): object {
  const { assetId: path, location, width, height, byteSize, isFavorite, burstId } = photo;
  const { sharpness, eyesOpen, framing, exposure, quality, failed } = analysis;
  const createdAt = localIsoTime(photo);
  return {
    path,
    createdAt,
    location,
    width,
    height,
    byteSize,
    isFavorite,
    burstId,
    sharpness,
    eyesOpen,
    framing,
    exposure,
    quality,
    failed,
  };
}

function rowOf(judged: JudgedPhoto): string[] {
  const { quality, sharpness, eyesOpen, framing, exposure } = judged.analysis;
  const scores = [quality, sharpness, eyesOpen, framing, exposure].map((score) => score?.toFixed(2) ?? '–');
  return [judged.photo.assetId, ...scores, drawbackOf(judged) ?? ''];
}

function summaryOf(photos: readonly JudgedPhoto[]): string[] {
  if (photos.length === 0) return [NO_PHOTOS];
  const header = ['photo', 'quality', 'sharpness', 'eyes open', 'framing', 'exposure', ''];
  return [
    ...columns([header, ...photos.map(rowOf)]),
    '',
    `Analysed ${countText(photos.length, 'photo')}. Scores run from 0 to 1.`,
  ];
}

export async function analyze(workspace: Workspace, options: OutputOptions): Promise<void> {
  const { photos, skipped } = await surveyFolder(workspace);
  printReport(
    withSkipped({ json: () => ({ photos: photos.map(entryOf) }), summary: () => summaryOf(photos) }, skipped),
    options,
  );
}
