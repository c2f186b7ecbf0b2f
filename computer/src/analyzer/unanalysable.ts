import type { Unanalysable } from '@photo-cleaner/core/ports';
import { messageOf } from '@photo-cleaner/core/work/errors';
import { UnreadableImage } from '../images/unreadableImage';

export const GONE: Unanalysable = { cause: 'The file is no longer there.', isLasting: false };

export function unanalysable(error: unknown): Unanalysable {
  if (error instanceof UnreadableImage) return { cause: error.message, isLasting: true };
  const { code, syscall } = Object(error) as NodeJS.ErrnoException;
  if (!syscall) return { cause: `The work on this photo stopped (${messageOf(error)}).`, isLasting: false };
  if (code === 'ENOENT') return GONE;
  const isDenied = code === 'EACCES' || code === 'EPERM';
  return {
    cause: isDenied ? 'You have no permission to read the file.' : `The file could not be read (${code}).`,
    isLasting: false,
  };
}
