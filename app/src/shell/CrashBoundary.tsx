import { messageOf } from '@photo-cleaner/core/work/errors';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Page } from '../ui/Page';
import { ErrorState } from '../ui/States';
import { strings } from './strings';

function Crashed({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Page>
      <ErrorState heading={1} message={strings.crashed(messageOf(error))} onRetry={resetErrorBoundary} />
    </Page>
  );
}

export function CrashBoundary({ children }: { children: ReactNode }): ReactNode {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}
