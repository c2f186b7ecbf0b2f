import { storedSelections } from '@photo-cleaner/core/storage/userData';
import { messageOf } from '@photo-cleaner/core/work/errors';
import open from 'open';
import { builtPath } from '../../builtPath';
import { startServer } from '../../server/server';
import { dataFolders, openWorkspace, type Workspace } from '../../workspace';
import { printReport, type OutputOptions } from '../report';
import { tell } from '../terminal';

export interface AppOptions extends OutputOptions {
  dataDir?: string;
  port?: number;
  open: boolean;
}

async function discardUnusedDrops({ library, storage }: Workspace): Promise<void> {
  const selections = await storedSelections(storage).all();
  await library.discardDropsExcept(
    new Set(selections.flatMap(({ source }) => (source.type === 'shared' ? source.assetIds : []))),
  );
}

export async function openApp(folder: string, options: AppOptions): Promise<void> {
  const workspace = await openWorkspace(folder, dataFolders(options.dataDir), tell);
  const webFolder = process.env.PHOTO_CLEANER_WEB ?? builtPath('web');
  const { url } = await startServer(workspace, { port: options.port ?? 0, webFolder });
  printReport({ json: () => ({ url }), summary: () => [url] }, options);
  tell(`The app is open on ${workspace.root} at that address. Press Ctrl+C to stop it.`);
  if (options.open) await open(url).catch(() => tell("Couldn't start a browser. Open the address yourself."));
  await discardUnusedDrops(workspace).catch((error: unknown) => tell(messageOf(error)));
}
