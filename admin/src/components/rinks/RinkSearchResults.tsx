import { searchDirectory } from '@fresh-sheet/domain/search/searchDirectory';
import { buildSearchIndex } from '@fresh-sheet/domain/search/searchIndex';
import { type ReactElement, useMemo } from 'react';
import { IoSearch } from 'react-icons/io5';
import type { RinkOverview } from '../../hooks/useAllRinks';
import { LiveList } from '../ui/LiveList';
import { Section } from '../ui/Section';
import { RinkRow } from './RinkRow';

const NO_MATCHES = { title: 'No rinks found', message: 'Try part of the name, or the city.' };
const NO_HIDDEN_RINKS = { title: 'No hidden rinks', message: 'Search above to find any rink.' };

interface RinkSearchResultsProps {
  rinksById: Map<string, RinkOverview>;
  text: string;
}

/** Lists the rinks that match `text`, or the hidden ones while it is blank. */
export function RinkSearchResults({ rinksById, text }: RinkSearchResultsProps): ReactElement {
  const searchIndex = useMemo(() => buildSearchIndex([...rinksById.values()]), [rinksById]);
  const isSearching = text.trim() !== '';
  const rinks = isSearching
    ? searchDirectory(searchIndex, text).rinks.flatMap(({ id }) => rinksById.get(id) ?? [])
    : [...rinksById.values()].filter((rink) => rink.status === 'hidden');

  return (
    <Section title={isSearching ? 'Matches' : 'Hidden rinks'}>
      <LiveList
        list={{ data: rinks, hasError: false }}
        layout="rows"
        emptyState={{ icon: IoSearch, ...(isSearching ? NO_MATCHES : NO_HIDDEN_RINKS) }}
        getKey={(rink) => rink.id}
        renderItem={(rink) => <RinkRow rink={rink} />}
      />
    </Section>
  );
}
