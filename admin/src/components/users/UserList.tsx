import type { ReactElement } from 'react';
import { IoPersonOutline } from 'react-icons/io5';
import type { PagedData } from '../../api/usePagedDocuments';
import { useUser } from '../../api/users';
import type { EmptyStateProps } from '../ui/EmptyState';
import { LinkRow } from '../ui/LinkRow';
import { LiveList } from '../ui/LiveList';
import { Tag } from '../ui/Tag';
import { formatActivity } from './formatActivity';

function UserRow({ userId }: { userId: string }): ReactElement | null {
  const { data: user } = useUser(userId);

  if (!user) return null;
  return (
    <LinkRow
      to={`/users/${userId}`}
      icon={IoPersonOutline}
      title={user.displayName}
      details={formatActivity(user)}
    >
      {user.status === 'suspended' && <Tag tone="danger">Suspended</Tag>}
    </LinkRow>
  );
}

interface UserListProps {
  userIds: PagedData<string>;
  emptyState: EmptyStateProps;
}

export function UserList({ userIds, emptyState }: UserListProps): ReactElement {
  return (
    <LiveList
      list={userIds}
      layout="rows"
      emptyState={emptyState}
      getKey={(userId) => userId}
      renderItem={(userId) => <UserRow userId={userId} />}
    />
  );
}
