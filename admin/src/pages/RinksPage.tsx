import type { ReactElement } from 'react';
import { Page } from '../components/layout/Page';
import { RinkSearchResults } from '../components/rinks/RinkSearchResults';
import { SearchInput } from '../components/ui/SearchInput';
import { UnloadedState } from '../components/ui/UnloadedState';
import { useAllRinks } from '../hooks/useAllRinks';
import { useSearchParam } from '../hooks/useSearchParam';

export function RinksPage(): ReactElement {
  const [text, setText] = useSearchParam('q');
  const { data: rinksById, hasError } = useAllRinks();

  return (
    <Page title="Rinks" subtitle="Find any rink to edit it, hide it or remove its manager.">
      <SearchInput
        label="Search by rink or city"
        defaultValue={text}
        onChange={(event) => setText(event.target.value)}
      />
      {rinksById ? (
        <RinkSearchResults rinksById={rinksById} text={text} />
      ) : (
        <UnloadedState hasError={hasError} />
      )}
    </Page>
  );
}
