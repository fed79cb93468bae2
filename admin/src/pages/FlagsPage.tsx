import type { ReactElement } from 'react';
import { IoCheckmarkDone } from 'react-icons/io5';
import { useFlagQueue } from '../api/queues';
import { FlagCard } from '../components/flags/FlagCard';
import { Page } from '../components/layout/Page';
import { LiveList } from '../components/ui/LiveList';

export function FlagsPage(): ReactElement {
  const flagGroups = useFlagQueue();

  return (
    <Page title="Flags" subtitle="Most flagged first. Each is shown as it was when it was flagged.">
      <LiveList
        list={flagGroups}
        emptyState={{
          icon: IoCheckmarkDone,
          title: 'No flags waiting',
          message: 'Flagged posts and problems with rinks show up here as they come in.',
        }}
        getKey={(group) => group.targetKey}
        renderItem={(group) => <FlagCard group={group} />}
      />
    </Page>
  );
}
