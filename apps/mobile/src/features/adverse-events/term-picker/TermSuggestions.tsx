import {
  CTCAE_VERSION,
  type CtcaeOrganClass,
  type CtcaeTerm,
  isActive,
  listCtcaeOrganClasses,
  listFrequentTerms,
} from '@graftline/clinical';
import { type ReactNode } from 'react';

import { usePatientList } from '@/sync/usePatientList';
import { Chip } from '@/ui/inputs/Chip';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Row } from '@/ui/Row';
import { ScreenScroll } from '@/ui/screens/ScreenScroll';
import { SectionHeader } from '@/ui/SectionHeader';

interface TermSuggestionsProps {
  onSelect: (term: CtcaeTerm) => void;
  onBrowse: (organClass: CtcaeOrganClass) => void;
}

export function TermSuggestions({ onSelect, onBrowse }: TermSuggestionsProps): ReactNode {
  const entries = usePatientList().data;

  const summaries = entries.filter((entry) => isActive(entry.patient)).map((entry) => entry.summary);
  const hasHistory = summaries.some((summary) => summary.recentTermCodes.length > 0);
  return (
    <ScreenScroll>
      <SectionHeader title={hasHistory ? 'Frequent at this site' : 'Common after transplant'} />
      <Row isWrapping>
        {listFrequentTerms(summaries, CTCAE_VERSION).map((term) => (
          <Chip key={term.code} label={term.term} onPress={() => onSelect(term)} />
        ))}
      </Row>
      <SectionHeader title="Browse by organ class" />
      <ListGroup>
        {listCtcaeOrganClasses().map((organClass) => (
          <ListRow
            key={organClass.name}
            title={organClass.name}
            value={organClass.terms.length}
            onPress={() => onBrowse(organClass)}
          />
        ))}
      </ListGroup>
    </ScreenScroll>
  );
}
