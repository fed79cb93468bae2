import type { DirectoryTown } from '@fresh-sheet/domain/directory/directoryTowns';
import { type ReactElement, useCallback } from 'react';
import { Keyboard } from 'react-native';
import {
  NoSearchResults,
  SearchResultList,
  SearchResultSection,
} from '@/components/search/SearchResultList';
import { RinkResultRow, TownResultRow } from '@/components/search/SearchResultRows';
import { useDirectorySearch } from '@/hooks/directory/useDirectorySearch';
import { useDistanceText } from '@/hooks/location/useDistanceText';
import { useSearchOrigin } from '@/hooks/location/useSearchOrigin';
import {
  getResultKey,
  isTownResult,
  type SearchResult,
  useRecentSearches,
} from '@/hooks/map/useRecentSearches';
import { useOpenRink } from '@/hooks/rinks/useOpenRink';
import { AddRinkRow } from './AddRinkRow';

const MAX_TOWN_COUNT = 3;
const MAX_SUGGESTION_COUNT = 6;

interface MapSearchResultsProps {
  text: string;
  onTownSelect: (town: DirectoryTown) => void;
}

export function MapSearchResults({ text, onTownSelect }: MapSearchResultsProps): ReactElement {
  const { origin } = useSearchOrigin();
  const results = useDirectorySearch(text, origin);
  const { recentResults, addRecentResult, clearRecentResults } = useRecentSearches();
  const getDistanceText = useDistanceText();
  const openRink = useOpenRink();
  const { towns = [], rinks = [] } = results ?? {};

  const selectResult = useCallback(
    (result: SearchResult) => {
      Keyboard.dismiss();
      addRecentResult(result);
      if (isTownResult(result)) onTownSelect(result);
      else openRink(result.id);
    },
    [addRecentResult, onTownSelect, openRink],
  );

  function renderResult(result: SearchResult): ReactElement {
    const key = getResultKey(result);
    const rowProps = { distanceText: getDistanceText(result), onPress: selectResult };
    if (isTownResult(result)) return <TownResultRow key={key} item={result} {...rowProps} />;
    return <RinkResultRow key={key} item={result} {...rowProps} />;
  }

  if (text === '') {
    return (
      <SearchResultList isReady={results !== null}>
        <SearchResultSection
          title="Recent"
          action={{ label: 'Clear', onPress: clearRecentResults }}
        >
          {recentResults.map(renderResult)}
        </SearchResultSection>
        <SearchResultSection title={origin ? 'Nearby' : 'Cities with the most rinks'}>
          {(origin ? rinks : towns).slice(0, MAX_SUGGESTION_COUNT).map(renderResult)}
        </SearchResultSection>
      </SearchResultList>
    );
  }

  return (
    <SearchResultList isReady={results !== null}>
      {rinks.length === 0 && (
        <NoSearchResults
          title={`No match for “${text}”`}
          message="Check the spelling, or try the nearest city."
        />
      )}
      <SearchResultSection title="Cities">
        {towns.slice(0, MAX_TOWN_COUNT).map(renderResult)}
      </SearchResultSection>
      <SearchResultSection title="Rinks">{rinks.map(renderResult)}</SearchResultSection>
      <AddRinkRow name={rinks.length === 0 ? text : undefined} />
    </SearchResultList>
  );
}
