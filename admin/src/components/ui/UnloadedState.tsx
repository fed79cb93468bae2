import type { ReactElement } from 'react';
import { IoCloudOfflineOutline } from 'react-icons/io5';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** A skeleton while data loads, or an error. The URL holds the whole view, so a reload retries it. */
export function UnloadedState({ hasError }: { hasError: boolean }): ReactElement {
  if (hasError) {
    return (
      <EmptyState
        icon={IoCloudOfflineOutline}
        title="That didn't load"
        message="Check your connection and try again."
      >
        <Button label="Retry" variant="primary" onClick={() => window.location.reload()} />
      </EmptyState>
    );
  }

  return (
    <div role="progressbar" aria-label="Loading" className="stack">
      <div className="skeleton" />
      <div className="skeleton" />
    </div>
  );
}
