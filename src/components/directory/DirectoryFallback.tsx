import type { ReactElement } from 'react';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { useDirectory } from '@/hooks/directory/useDirectory';

/** Stands in for a list of rinks until the directory is on the device. */
export function DirectoryFallback(): ReactElement {
  const { data, error, refetch } = useDirectory();

  if (error && !data) return <ErrorState error={error} onRetry={refetch} />;
  return <ListSkeleton leadingShape="control" />;
}
