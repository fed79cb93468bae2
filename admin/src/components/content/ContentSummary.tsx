import type { TargetSnapshot } from '@fresh-sheet/domain/moderation/contentSnapshot';
import type { ReactElement, ReactNode } from 'react';
import type { IconType } from 'react-icons';
import {
  IoArrowUndoOutline,
  IoChatbubbleOutline,
  IoImageOutline,
  IoLocationOutline,
  IoMegaphoneOutline,
  IoPersonOutline,
  IoSnowOutline,
  IoStarOutline,
} from 'react-icons/io5';
import { RinkLink } from '../rinks/RinkLink';
import { CardHeader } from '../ui/CardHeader';
import { RelativeTime } from '../ui/RelativeTime';
import { UserLink } from '../users/UserLink';
import { ContentPhoto } from './ContentPhoto';

const KINDS: Record<TargetSnapshot['kind'], { icon: IconType; label: string; hasAuthor: boolean }> =
  {
    report: { icon: IoSnowOutline, label: 'Report', hasAuthor: true },
    review: { icon: IoStarOutline, label: 'Review', hasAuthor: true },
    reply: { icon: IoArrowUndoOutline, label: "Manager's reply", hasAuthor: false },
    photo: { icon: IoImageOutline, label: 'Rink photo', hasAuthor: false },
    listing: { icon: IoPersonOutline, label: 'Free-agent listing', hasAuthor: true },
    opening: { icon: IoMegaphoneOutline, label: 'Bench opening', hasAuthor: true },
    note: { icon: IoChatbubbleOutline, label: 'Private note', hasAuthor: true },
    rink: { icon: IoLocationOutline, label: 'Problem with a rink', hasAuthor: false },
  };

interface ContentSummaryProps {
  content: TargetSnapshot;
  /** Shown at the end of the header. */
  accessory: ReactNode;
}

/** Who posted what, where and when. */
export function ContentSummary({ content, accessory }: ContentSummaryProps): ReactElement {
  const { icon, label, hasAuthor } = KINDS[content.kind];
  const { authorId, rink, postedAt, title, text, photoUrl } = content;

  return (
    <>
      <CardHeader
        icon={icon}
        title={
          hasAuthor ? (
            <>
              {label} by <UserLink userId={authorId} />
            </>
          ) : (
            label
          )
        }
        accessory={accessory}
      >
        {rink && <RinkLink rink={rink} />}
        {rink && postedAt !== null && ' · '}
        {postedAt !== null && <RelativeTime instant={postedAt} />}
      </CardHeader>
      {(title || text) && (
        <p className="user-text">
          {title && <strong>{title}</strong>}
          {text}
        </p>
      )}
      {photoUrl && <ContentPhoto photoUrl={photoUrl} />}
    </>
  );
}
