import { survey, type SurveyOptions } from '@photo-cleaner/core/analysis/survey';
import type { AssetId, PhotoRef, SkippedPhoto } from '@photo-cleaner/core/model/photo';
import { firstChoice, newSelection, photosOf, reopenSelection } from '@photo-cleaner/core/selection/opening';
import { createPicker, type Picker } from '@photo-cleaner/core/selection/picker';
import { inSlices } from '@photo-cleaner/core/work/slices';
import { selectAccess } from '../../state/accessSlice';
import { currentListing } from '../../state/library';
import { selectSettings } from '../../state/settingsSlice';
import type { AppThunk } from '../../state/store';
import { putSelection, selectSelection, selectSource } from './selectionsSlice';

/** What a selection picks from. It holds every photo's print, so it stays out of the store. */
export interface OpenSource {
  photos: readonly PhotoRef[];
  picker: Picker;
  skipped: readonly SkippedPhoto[];
  cloudOnlyIds: readonly AssetId[];
  droppedCount: number;
  hiddenCount: number;
}

function areSame(before: readonly PhotoRef[], now: readonly PhotoRef[]): boolean {
  return (
    before.length === now.length &&
    before.every(({ assetId, modifiedAt }, i) => assetId === now[i]!.assetId && modifiedAt === now[i]!.modifiedAt)
  );
}

/**
 * Analyses a selection's source, and makes the selection or brings it up to date. It gives `known` back where the
 * source has not changed since, and null where there is no such selection.
 */
export function openSelection(
  id: string,
  options: SurveyOptions,
  known?: OpenSource,
): AppThunk<Promise<OpenSource | null>> {
  return async (dispatch, getState, platform) => {
    const source = selectSource(getState(), id);
    if (!source) return null;
    const photos = await photosOf(source, platform.library, async () => (await dispatch(currentListing())).photos);
    if (known && areSame(known.photos, photos)) return known;

    const surveyed = await survey(photos, platform, options);
    const picker = await inSlices(createPicker(surveyed), options.signal);
    const { defaultMix } = selectSettings(getState());
    await inSlices(picker.prepare(selectSelection(getState(), id) ?? firstChoice(picker, defaultMix)), options.signal);
    const cloudOnlyIds = picker.photos
      .filter(({ analysis }) => analysis.preview === 'tooSmall')
      .map(({ photo }) => photo.assetId);
    const opened = { photos, picker, skipped: surveyed.skipped, cloudOnlyIds, droppedCount: 0, hiddenCount: 0 };

    const saved = selectSelection(getState(), id);
    if (saved) {
      const hasFullAccess = selectAccess(getState()) === 'full';
      const { selection, ...losses } = await reopenSelection(saved, picker, {
        library: platform.library,
        sourcePhotos: photos,
        hasFullAccess,
      });
      dispatch(putSelection(selection));
      return { ...opened, ...losses };
    }
    if (picker.photos.length > 0) {
      dispatch(putSelection({ ...newSelection(source, picker, defaultMix), id }));
    }
    return opened;
  };
}
