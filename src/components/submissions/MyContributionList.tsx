import type { ReactElement } from 'react';
import { SignInGate } from '@/components/auth/SignInGate';
import { EmptyState } from '@/components/ui/EmptyState';
import { useOpenTab } from '@/hooks/core/useOpenTab';
import { ContributionList, type ContributionListProps } from './ContributionList';

interface MyContributionListProps<Item extends { id: string }>
  extends Omit<ContributionListProps<Item>, 'emptyState'> {
  /** Why to post one, for a guest and for a user who has none. */
  invitation: string;
}

/** The signed-in user's own reports or reviews. */
export function MyContributionList<Item extends { id: string }>({
  invitation,
  ...listProps
}: MyContributionListProps<Item>): ReactElement {
  const openTab = useOpenTab();

  return (
    <SignInGate title={`Sign in to see your ${listProps.subject}`} message={invitation}>
      <ContributionList
        {...listProps}
        emptyState={
          <EmptyState
            title={`No ${listProps.subject} yet`}
            message={invitation}
            action={{ label: 'Find a rink', onPress: () => openTab('Map') }}
          />
        }
      />
    </SignInGate>
  );
}
