import type { ReactElement } from 'react';
import { IoCheckmarkDone } from 'react-icons/io5';
import { useNewRinkQueue } from '../api/queues';
import { Page } from '../components/layout/Page';
import { NewRinkCard } from '../components/rinks/NewRinkCard';
import { LiveList } from '../components/ui/LiveList';
import { UnloadedState } from '../components/ui/UnloadedState';
import { useAllRinks } from '../hooks/useAllRinks';

export function NewRinksPage(): ReactElement {
  const pendingRinks = useNewRinkQueue();
  const { data: rinksById, hasError } = useAllRinks();

  return (
    <Page
      title="New rinks"
      subtitle="Added by skaters, oldest first. Fix any details, then approve."
    >
      {rinksById ? (
        <LiveList
          list={pendingRinks}
          emptyState={{
            icon: IoCheckmarkDone,
            title: 'No new rinks waiting',
            message: 'Rinks that skaters add show up here before they reach the map.',
          }}
          getKey={(rink) => rink.id}
          renderItem={(rink) => <NewRinkCard rink={rink} rinksById={rinksById} />}
        />
      ) : (
        <UnloadedState hasError={hasError} />
      )}
    </Page>
  );
}
