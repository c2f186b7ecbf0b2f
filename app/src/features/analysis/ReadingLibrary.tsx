import type { Progress } from '@photo-cleaner/core/ports';
import type { ReactNode } from 'react';
import { LoadingState } from '../../ui/States';
import { strings } from './strings';

export function ReadingLibrary({ progress }: { progress: Progress | null }): ReactNode {
  return <LoadingState label={strings.preparing} detail={progress ? strings.count(progress) : undefined} />;
}
