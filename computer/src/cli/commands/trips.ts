import { countText } from '@photo-cleaner/core/model/amounts';
import { findTrips } from '@photo-cleaner/core/trips/findTrips';
import { atOnce } from '@photo-cleaner/core/work/slices';
import type { Workspace } from '../../workspace';
import { withProgressBar } from '../progressBar';
import { printReport, type OutputOptions } from '../report';
import { columns } from '../terminal';

export async function trips({ library }: Workspace, options: OutputOptions): Promise<void> {
  const { photos } = await withProgressBar((bar) => library.list((progress) => bar.show('Reading', progress)));
  const found = atOnce(findTrips(photos)).map(({ name, from, to, assetIds }) => ({
    name,
    from,
    to,
    count: assetIds.length,
  }));
  const rows = found.map(({ name, from, to, count }) => [name, countText(count, 'photo'), `--from ${from} --to ${to}`]);
  const summary = found.length > 0 ? [countText(found.length, 'trip'), ...columns(rows)] : ['No trips found.'];
  printReport({ json: () => ({ trips: found }), summary: () => summary }, options);
}
