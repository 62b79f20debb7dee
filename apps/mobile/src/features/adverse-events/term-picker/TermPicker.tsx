import { CTCAE_VERSION, type CtcaeOrganClass, type CtcaeTerm, prepareCtcaeSearch } from '@graftline/clinical';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { formatPatientLabel } from '@/features/records/patient-label';
import { type Patient } from '@/sync/local-records';
import { SearchField } from '@/ui/inputs/SearchField';
import { KeyboardSafeArea } from '@/ui/keyboard/KeyboardSafeArea';
import { DetailScreen } from '@/ui/screens/DetailScreen';
import { ScreenSection } from '@/ui/screens/ScreenSection';

import { toPlainMatch } from './term-list-items';
import { TermList } from './TermList';
import { TermSearchResults } from './TermSearchResults';
import { TermSuggestions } from './TermSuggestions';

interface TermPickerProps {
  patient: Patient;
  onSelect: (term: CtcaeTerm) => void;
  /** Called in place of leaving the route, by the header's button, Android's back button and a swipe. */
  onCancel?: () => void;
}

export function TermPicker({ patient, onSelect, onCancel }: TermPickerProps): ReactNode {
  const [query, setQuery] = useState('');
  const [organClass, setOrganClass] = useState<CtcaeOrganClass | null>(null);
  const goBack = organClass === null ? onCancel : showSuggestions;

  usePreventRemove(goBack !== undefined, () => goBack?.());
  useEffect(prepareCtcaeSearch, []);

  function showSuggestions(): void {
    setQuery('');
    setOrganClass(null);
  }

  function selectTerm(term: CtcaeTerm): void {
    Keyboard.dismiss();
    onSelect(term);
  }

  function renderTerms(): ReactNode {
    if (query.trim() !== '')
      return <TermSearchResults query={query} onSelect={selectTerm} onClear={showSuggestions} />;
    if (organClass !== null)
      return <TermList matches={organClass.terms.map(toPlainMatch)} onSelect={selectTerm} />;
    return <TermSuggestions onSelect={selectTerm} onBrowse={setOrganClass} />;
  }

  return (
    <KeyboardSafeArea>
      <DetailScreen
        title="Choose a term"
        subtitle={`CTCAE ${CTCAE_VERSION} · ${formatPatientLabel(patient)}`}
        backIcon={goBack === undefined ? 'close' : 'back'}
        onBack={goBack}
      >
        <ScreenSection>
          <SearchField
            label="Search terms"
            placeholder="Term or abbreviation"
            value={query}
            onChange={setQuery}
          />
        </ScreenSection>
        {renderTerms()}
      </DetailScreen>
    </KeyboardSafeArea>
  );
}
