import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useUser } from '../../api/users';

const FORMER_MEMBER = <span>a former member</span>;

function AccountLink({ userId }: { userId: string }): ReactElement {
  const { data: user } = useUser(userId);

  if (user === null) return FORMER_MEMBER;
  return (
    <Link to={`/users/${userId}`}>
      {user?.displayName ?? 'a member'}
      {user?.status === 'suspended' && ' (suspended)'}
    </Link>
  );
}

/** A user's current name, linked to their page. A null `userId` is a deleted account. */
export function UserLink({ userId }: { userId: string | null }): ReactElement {
  return userId ? <AccountLink key={userId} userId={userId} /> : FORMER_MEMBER;
}
