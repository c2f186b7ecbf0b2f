import { messageOf } from '@photo-cleaner/core/work/errors';
import { getSystemErrorMap } from 'node:util';

export function codeOf(error: unknown): string | undefined {
  return (error as NodeJS.ErrnoException | undefined)?.code;
}

export function isMissing(error: unknown): boolean {
  return codeOf(error) === 'ENOENT' || codeOf(error) === 'ENOTDIR';
}

/** True where the system failed, and not what the file holds, so that another try may work. */
export function isDiskError(error: unknown): error is { errno: number } {
  return typeof (error as NodeJS.ErrnoException | undefined)?.errno === 'number';
}

/** "`what`: permission denied." and the like, without the system's codes and paths. */
export function explained(what: string, error: unknown): string {
  const reason = (isDiskError(error) && getSystemErrorMap().get(error.errno)?.[1]) || messageOf(error);
  return `${what}: ${reason.trim().replace(/\.$/, '')}.`;
}
