import { settleInterrupted } from '@photo-cleaner/core/cleanup/settle';
import { reportUnreadable } from '@photo-cleaner/core/storage/documents';
import { dataFolders, openWorkspace, type Workspace } from '../workspace';
import { tell } from './terminal';

/** What every command on a folder does before and after its own work. */
export async function inWorkspace(
  folder: string,
  dataDir: string | undefined,
  command: (workspace: Workspace) => Promise<void>,
): Promise<void> {
  const workspace = await openWorkspace(folder, dataFolders(dataDir), tell);
  try {
    (await settleInterrupted(workspace)).forEach(tell);
    await command(workspace);
    const unreadable = await reportUnreadable(workspace.storage);
    if (unreadable) tell(unreadable);
  } finally {
    await workspace.analyzer.close();
  }
}
