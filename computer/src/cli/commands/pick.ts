import { countText } from '@photo-cleaner/core/model/amounts';
import type { Mix } from '@photo-cleaner/core/model/options';
import { takenBetween, type Day } from '@photo-cleaner/core/model/time';
import { NO_PHOTOS } from '@photo-cleaner/core/selection/opening';
import { createPicker } from '@photo-cleaner/core/selection/picker';
import { whyPicked } from '@photo-cleaner/core/selection/pickReasons';
import { suggestName } from '@photo-cleaner/core/trips/names';
import { atOnce } from '@photo-cleaner/core/work/slices';
import type { Workspace } from '../../workspace';
import { printReport, withSkipped, type OutputOptions } from '../report';
import { surveyFolder } from '../surveyFolder';
import { columns } from '../terminal';

export interface PickOptions extends OutputOptions {
  size: number;
  mix: Mix;
  diversity?: number;
  from?: Day;
  to?: Day;
  save?: string;
}

export async function pick(workspace: Workspace, options: PickOptions): Promise<void> {
  const { size, mix, diversity = null, from = null, to = null, save } = options;
  const surveyed = await surveyFolder(workspace, takenBetween(from, to));
  const picker = atOnce(createPicker(surveyed));
  const choice = { size, mix, diversity, pinnedIn: [], pinnedOut: [] };
  const picked = picker.pick(choice);
  const name = picked.length > 0 ? suggestName(surveyed.photos.map(({ photo }) => photo)) : '';
  const savedTo =
    save !== undefined && picked.length > 0 ? await workspace.library.saveAlbumAt(save, picked) : undefined;

  function summary(): string[] {
    if (picked.length === 0) return [NO_PHOTOS];
    return [
      `${name}: ${picked.length} of ${countText(surveyed.photos.length, 'photo')}`,
      ...columns(picked.map((id) => [id, whyPicked(picker.find(id)!, choice)])),
      '',
      savedTo ? `Copied to ${savedTo}.` : 'Add --save FOLDER to copy them into a new folder.',
    ];
  }
  printReport(withSkipped({ json: () => ({ name, picked, savedTo }), summary }, surveyed.skipped), options);
}
