import type { UserBlock } from '@fresh-sheet/domain/moderation/userBlock';
import { formatRelativeTime } from '@fresh-sheet/domain/time/timeFormat';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { LinkButton } from '@/components/ui/LinkButton';
import { RowContent } from '@/components/ui/RowContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { useNow } from '@/hooks/core/useNow';
import { useBlockActions } from '@/hooks/moderation/useBlockActions';

export function BlockedUserCard({ block }: { block: UserBlock }): ReactElement {
  const now = useNow();
  const { unblockUser } = useBlockActions();

  return (
    <RowGroup>
      <RowContent
        leading={<Avatar name={block.blockedUserName} size="small" />}
        label={block.blockedUserName}
        description={`Blocked ${formatRelativeTime(block.createdAt, now)}`}
        trailing={
          <LinkButton
            label="Unblock"
            aria-label={`Unblock ${block.blockedUserName}`}
            onPress={() => unblockUser(block)}
          />
        }
      />
    </RowGroup>
  );
}
