import { type CtcaeTerm, searchCtcaeMatches } from '@graftline/clinical';
import { type ReactNode, useMemo } from 'react';

import { EmptyState } from '@/ui/feedback/EmptyState';
import { ScreenScroll } from '@/ui/screens/ScreenScroll';

import { TermList } from './TermList';

interface TermSearchResultsProps {
  query: string;
  onSelect: (term: CtcaeTerm) => void;
  onClear: () => void;
}

export function TermSearchResults({ query, onSelect, onClear }: TermSearchResultsProps): ReactNode {
  const matches = useMemo(() => searchCtcaeMatches(query), [query]);
  // The key resets the scroll position, so that each query starts at its best match.
  if (matches.length > 0) return <TermList key={query} matches={matches} onSelect={onSelect} />;

  return (
    <ScreenScroll>
      <EmptyState
        icon="search"
        title="No matching term"
        message="Try fewer words. For an event with no term of its own, choose “Other, specify” in its organ class."
        action={{ label: 'Browse organ classes', icon: 'list', onPress: onClear }}
      />
    </ScreenScroll>
  );
}
