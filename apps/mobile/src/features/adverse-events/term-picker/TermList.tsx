import { type CtcaeMatch, type CtcaeTerm } from '@graftline/clinical';
import { type ReactNode } from 'react';

import { ScreenList } from '@/ui/screens/ScreenList';
import { SectionHeader } from '@/ui/SectionHeader';
import { spacing } from '@/ui/theme/tokens';

import { buildTermListItems } from './term-list-items';
import { TermRow } from './TermRow';

interface TermListProps {
  matches: CtcaeMatch[];
  onSelect: (term: CtcaeTerm) => void;
}

export function TermList({ matches, onSelect }: TermListProps): ReactNode {
  return (
    <ScreenList
      data={buildTermListItems(matches)}
      gap={spacing.sm}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) =>
        item.type === 'header' ? (
          <SectionHeader title={item.key} />
        ) : (
          <TermRow match={item.match} onPress={() => onSelect(item.match.term)} />
        )
      }
    />
  );
}
