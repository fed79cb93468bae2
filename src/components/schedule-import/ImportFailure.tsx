import { getErrorMessage, getRefusal } from '@fresh-sheet/domain/refusals/refusal';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import type { ReactElement, ReactNode } from 'react';
import { ActionBar } from '@/components/ui/ActionBar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { TemplateRow } from './TemplateRow';

interface ImportFailureProps {
  rink: Rink;
  header: ReactNode;
  error: unknown;
  onRetry: () => void;
  onPickFile: () => void;
}

/** A refused file needs correcting. After any other error the same file is worth another try. */
export function ImportFailure({
  rink,
  header,
  error,
  onRetry,
  onPickFile,
}: ImportFailureProps): ReactElement {
  const isRefused = getRefusal(error) !== null;

  return (
    <ScrollScreen
      footer={
        <ActionBar>
          {isRefused ? (
            <Button label="Choose another file" onPress={onPickFile} />
          ) : (
            <Button label="Retry" onPress={onRetry} />
          )}
        </ActionBar>
      }
    >
      {header}
      <Banner
        variant="danger"
        icon="alert-circle-outline"
        title={isRefused ? "We can't use this file" : "The file didn't upload"}
        message={getErrorMessage(error)}
      />
      {isRefused && <TemplateRow rink={rink} />}
    </ScrollScreen>
  );
}
