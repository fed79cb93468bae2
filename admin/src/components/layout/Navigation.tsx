import type { ReactElement } from 'react';
import type { IconType } from 'react-icons';
import {
  IoAddCircleOutline,
  IoChatbubblesOutline,
  IoFlagOutline,
  IoLocationOutline,
  IoPeopleOutline,
  IoShieldCheckmarkOutline,
  IoTimeOutline,
} from 'react-icons/io5';
import { NavLink } from 'react-router';
import { useClaimQueue, useFlagQueue, useNewRinkQueue } from '../../api/queues';

const MAX_SHOWN_COUNT = 99;

interface NavigationLinkProps {
  to: string;
  icon: IconType;
  label: string;
  count?: number;
}

function NavigationLink({ to, icon: Icon, label, count = 0 }: NavigationLinkProps): ReactElement {
  return (
    <NavLink to={to}>
      <Icon aria-hidden />
      {label}
      {count > 0 && (
        <span className="count">{count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}</span>
      )}
    </NavLink>
  );
}

export function Navigation(): ReactElement {
  const flagCount = useFlagQueue().data?.length;
  const claimCount = useClaimQueue().data?.length;
  const newRinkCount = useNewRinkQueue().data?.length;

  return (
    <nav>
      <p className="label">Queues</p>
      <NavigationLink to="/flags" icon={IoFlagOutline} label="Flags" count={flagCount} />
      <NavigationLink
        to="/claims"
        icon={IoShieldCheckmarkOutline}
        label="Claims"
        count={claimCount}
      />
      <NavigationLink
        to="/new-rinks"
        icon={IoAddCircleOutline}
        label="New rinks"
        count={newRinkCount}
      />
      <p className="label">Browse</p>
      <NavigationLink to="/rinks" icon={IoLocationOutline} label="Rinks" />
      <NavigationLink to="/content" icon={IoChatbubblesOutline} label="Content" />
      <NavigationLink to="/users" icon={IoPeopleOutline} label="Users" />
      <NavigationLink to="/audit-log" icon={IoTimeOutline} label="Audit log" />
    </nav>
  );
}
