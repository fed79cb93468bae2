import { getTargetKey } from '@fresh-sheet/domain/moderation/contentTarget';
import type { ReactElement } from 'react';
import { IoFileTrayOutline } from 'react-icons/io5';
import { type FeedName, useContentFeed } from '../../api/contentFeeds';
import type { Scope } from '../../api/scope';
import { useSearchParam } from '../../hooks/useSearchParam';
import { LiveList } from '../ui/LiveList';
import { ContentCard } from './ContentCard';

const FEED_LABELS: Record<FeedName, string> = {
  reports: 'Reports',
  reviews: 'Reviews',
  listings: 'Listings',
  openings: 'Openings',
  hidden: 'Hidden',
};

const FEED_NAMES: FeedName[] = ['reports', 'reviews', 'listings', 'openings', 'hidden'];
const RINK_FEED_NAMES = FEED_NAMES.filter((feedName) => feedName !== 'listings');

function ContentFeed({ feedName, scope }: { feedName: FeedName; scope?: Scope }): ReactElement {
  const feed = useContentFeed(feedName, scope);
  const emptyText =
    feedName === 'hidden'
      ? { title: 'Nothing hidden', message: 'Whatever a moderator hides can be restored here.' }
      : { title: `No ${feedName}`, message: 'New ones show up here as they are posted.' };

  return (
    <LiveList
      list={feed}
      emptyState={{ icon: IoFileTrayOutline, ...emptyText }}
      getKey={({ content }) => getTargetKey(content)}
      renderItem={(item) => <ContentCard {...item} />}
    />
  );
}

/** The newest content by kind: all of it, or that of one user or rink. */
export function ContentBrowser({ scope }: { scope?: Scope }): ReactElement {
  const [requestedName, setRequestedName] = useSearchParam('feed');
  const feedNames = scope?.kind === 'rink' ? RINK_FEED_NAMES : FEED_NAMES;
  const selectedName = feedNames.find((feedName) => feedName === requestedName) ?? 'reports';

  return (
    <div className="stack">
      <fieldset aria-label="Kind of content" className="chips">
        {feedNames.map((feedName) => (
          <button
            key={feedName}
            type="button"
            className="chip"
            aria-pressed={feedName === selectedName}
            onClick={() => setRequestedName(feedName)}
          >
            {FEED_LABELS[feedName]}
          </button>
        ))}
      </fieldset>
      <ContentFeed key={selectedName} feedName={selectedName} scope={scope} />
    </div>
  );
}
