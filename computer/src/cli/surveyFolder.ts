import { survey, type Survey } from '@photo-cleaner/core/analysis/survey';
import type { PhotoRef } from '@photo-cleaner/core/model/photo';
import type { Workspace } from '../workspace';
import { withProgressBar } from './progressBar';

export function surveyFolder(
  workspace: Workspace,
  isWanted: (photo: PhotoRef) => boolean = () => true,
): Promise<Survey> {
  workspace.expectScan();
  return withProgressBar(async (bar) => {
    const listing = await workspace.library.list((progress) => bar.show('Reading', progress));
    const surveyed = await survey(listing.photos.filter(isWanted), workspace, { onProgress: bar.showSurvey });
    return { ...surveyed, skipped: [...listing.skipped, ...surveyed.skipped] };
  });
}
