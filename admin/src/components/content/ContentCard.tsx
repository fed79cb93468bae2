import type { ReactElement } from 'react';
import type { FeedItem } from '../../api/contentFeeds';
import { Tag } from '../ui/Tag';
import { ContentSummary } from './ContentSummary';
import { VisibilityButton } from './VisibilityButton';

export function ContentCard({ content, isHidden, reply }: FeedItem): ReactElement {
  return (
    <article className="card content-card">
      <div className="stack">
        <ContentSummary content={content} accessory={isHidden && <Tag tone="danger">Hidden</Tag>} />
      </div>
      <VisibilityButton target={content} isHidden={isHidden} />
      {reply && <ContentCard content={reply} isHidden={false} />}
    </article>
  );
}
