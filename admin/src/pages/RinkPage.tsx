import { formatTownName } from '@fresh-sheet/domain/geo/town';
import { joinDetails } from '@fresh-sheet/domain/text/joinDetails';
import type { ReactElement } from 'react';
import { IoEyeOffOutline, IoLocationOutline } from 'react-icons/io5';
import { Link, useParams } from 'react-router';
import { useRink } from '../api/rinks';
import { AuditList } from '../components/audit/AuditList';
import { ContentBrowser } from '../components/content/ContentBrowser';
import { Page } from '../components/layout/Page';
import { RinkActions } from '../components/rinks/RinkActions';
import { RinkFacts } from '../components/rinks/RinkFacts';
import { RinkManagerSection } from '../components/rinks/RinkManagerSection';
import { RinkPhotosSection } from '../components/rinks/RinkPhotosSection';
import { EmptyState } from '../components/ui/EmptyState';
import { Notice } from '../components/ui/Notice';
import { Section } from '../components/ui/Section';
import { UnloadedState } from '../components/ui/UnloadedState';

const STATUS_NOTICES = {
  pending: 'This rink is waiting for approval. Only the person who added it can see it.',
  hidden: 'This rink is hidden. Nobody can see it in the app.',
};

export function RinkPage(): ReactElement {
  const { id = '' } = useParams();
  const { data: rink, hasError } = useRink(id);

  if (!rink) {
    return (
      <Page title="Rink">
        {rink === null ? (
          <EmptyState
            icon={IoLocationOutline}
            title="No such rink"
            message="It may have been rejected."
          >
            <Link to="/rinks">Search all rinks</Link>
          </EmptyState>
        ) : (
          <UnloadedState hasError={hasError} />
        )}
      </Page>
    );
  }

  return (
    <Page
      title={rink.name}
      subtitle={joinDetails(formatTownName(rink), !rink.hasManager && 'Unclaimed')}
      actions={<RinkActions rink={rink} />}
    >
      {rink.status !== 'active' && (
        <Notice icon={IoEyeOffOutline}>{STATUS_NOTICES[rink.status]}</Notice>
      )}
      <RinkFacts rink={rink} />
      <RinkManagerSection rink={rink} />
      <RinkPhotosSection photoUrls={rink.photoUrls} />
      <Section title="Posted here">
        <ContentBrowser scope={{ kind: 'rink', id }} />
      </Section>
      <Section title="Moderation history">
        <AuditList scope={{ kind: 'rink', id }} />
      </Section>
    </Page>
  );
}
