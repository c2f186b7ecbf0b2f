import { findSets } from '../grouping/findSets';
import { NEAR_DISTANCE } from '../likeness/distance';
import type { JudgedPhoto } from '../model/analysis';
import type { LookAlikeSet, Shot } from '../model/lookAlikes';
import { inCaptureOrder, type PhotoRef, type SkippedPhoto } from '../model/photo';
import type { Look, Ports } from '../ports';
import { each, inSlices, sorted, type Work } from '../work/slices';
import { recall, type Findings } from './cache';
import { addHashes, mayBeIdentical } from './hashes';
import { progressReporter, type Stage, type SurveyProgress } from './progress';
import { runQueue } from './queue';
import { isAnalysed } from './record';

/** All that is known of some photos. Both jobs start from one. */
export interface Survey {
  /** In capture order. */
  photos: readonly JudgedPhoto[];
  sets: readonly LookAlikeSet[];
  skipped: readonly SkippedPhoto[];
}

export interface SurveyOptions {
  signal?: AbortSignal;
  /** Never called when everything is cached. */
  onProgress?: (progress: SurveyProgress) => void;
}

type RankTest = (set: LookAlikeSet) => boolean;

function* sortOut(
  photos: readonly PhotoRef[],
  findings: Findings,
): Work<{ judged: JudgedPhoto[]; skipped: SkippedPhoto[]; unseen: PhotoRef[] }> {
  const judged: JudgedPhoto[] = [];
  const skipped: SkippedPhoto[] = [];
  const unseen: PhotoRef[] = [];
  yield* each(photos, (photo) => {
    const finding = findings.get(photo);
    if (!finding) unseen.push(photo);
    else if (isAnalysed(finding)) judged.push({ photo, analysis: finding });
    else skipped.push({ assetId: photo.assetId, fileName: photo.fileName, cause: finding.cause });
  });
  return { judged, skipped, unseen };
}

function hasResavedCopy({ original, copies }: Shot): boolean {
  return copies.some(({ analysis }) => !analysis.contentHash || analysis.contentHash !== original.analysis.contentHash);
}

/** A glance shows that a photo is fine, but not which of two fine ones is better, nor that two files are one picture. */
function* glancedLookAlikes(sets: readonly LookAlikeSet[], doesRankMatter: RankTest): Work<PhotoRef[]> {
  const glanced: PhotoRef[] = [];
  yield* each(sets, (set) => {
    const isRanked = set.kind !== 'single' && doesRankMatter(set);
    for (const shot of set.shots) {
      if (!isRanked && !hasResavedCopy(shot)) continue;
      for (const { photo, analysis } of [shot.original, ...shot.copies]) {
        if (analysis.preview === 'glance') glanced.push(photo);
      }
    }
  });
  return glanced;
}

/** Analyses what the cache lacks, newest first, and finds the look-alikes. Rejects with `Cancelled` on the signal. */
export async function survey(
  photos: readonly PhotoRef[],
  ports: Omit<Ports, 'storage'>,
  { signal, onProgress = () => {} }: SurveyOptions = {},
  doesRankMatter: RankTest = () => true,
): Promise<Survey> {
  const { distance } = ports.analyzer;
  const progress = progressReporter((a, b) => distance(a.analysis, b.analysis) < NEAR_DISTANCE, onProgress);
  const timeline = await inSlices(sorted(photos, inCaptureOrder), signal);
  const findings = await recall(timeline, ports, signal);
  const worthHashing = await inSlices(mayBeIdentical(timeline), signal);

  async function hashOf(photo: PhotoRef): Promise<string | null> {
    const known = findings.get(photo);
    if (known && isAnalysed(known)) return known.contentHash;
    return worthHashing.has(photo) ? ((await ports.library.hash([photo.assetId]))[0] ?? null) : null;
  }

  async function analyse(queue: readonly PhotoRef[], look: Look, stage: Stage, total: number): Promise<void> {
    if (queue.length === 0) return;
    let done = total - queue.length;
    progress.report(stage, { done, total });
    await runQueue(queue, ports, {
      look,
      signal,
      hashOf,
      onFinding(photo, finding) {
        if (!findings.has(photo) && isAnalysed(finding)) progress.note({ photo, analysis: finding });
        findings.set(photo, finding);
        progress.report(stage, { done: ++done, total });
      },
    });
  }

  if (findings.size < timeline.length) {
    const { unseen } = await inSlices(sortOut(timeline, findings), signal);
    await analyse(unseen.reverse(), 'quick', 'analysing', timeline.length);
  }
  for (;;) {
    const { judged, skipped } = await inSlices(sortOut(timeline, findings), signal);
    await addHashes(worthHashing, findings, ports, signal, (hashed) => progress.report('comparing', hashed));
    const sets = await inSlices(findSets(judged, distance), signal);
    const glanced = await inSlices(glancedLookAlikes(sets, doesRankMatter), signal);
    if (glanced.length === 0) return { photos: judged, sets, skipped };
    await analyse(glanced, 'close', 'lookingCloser', glanced.length);
  }
}
