import { formatDate } from '@graftline/clinical';
import { useState, type ReactNode } from 'react';

import type { IdentifierCipher } from '@/crypto/identifier-cipher';
import type { Patient } from '@/sync/local-records';
import { Column } from '@/ui/Column';
import { Icon } from '@/ui/Icon';
import { InsetPanel } from '@/ui/InsetPanel';
import { LabelledValue } from '@/ui/LabelledValue';
import { Notice } from '@/ui/Notice';
import { Pressable } from '@/ui/Pressable';
import { Row } from '@/ui/Row';
import { spacing } from '@/ui/tokens';

import { decryptIdentifiers, type Identifiers } from './identifiers';

interface IdentifierPanelProps {
  patient: Patient;
  cipher: IdentifierCipher;
  /** Null while they are masked. */
  identifiers: Identifiers | null;
  onChange: (identifiers: Identifiers | null) => void;
}

const MASK = '••••••••';
const NOT_ENTERED = 'Not entered';

/** The MRN and date of birth, which are decrypted only when the user taps the panel. */
export function IdentifierPanel({ patient, cipher, identifiers, onChange }: IdentifierPanelProps): ReactNode {
  const [isUnreadable, setIsUnreadable] = useState(false);

  function toggleMask(): void {
    if (identifiers === null) decryptIdentifiers(cipher, patient).then(onChange, () => setIsUnreadable(true));
    else onChange(null);
  }

  if (isUnreadable) {
    return (
      <Notice
        tone="error"
        message="This phone cannot read the MRN and date of birth. They stay as they are. Try a colleague’s phone."
      />
    );
  }

  const mrnText = patient.mrnEnc === null ? NOT_ENTERED : (identifiers?.mrn ?? MASK);
  const shownBirthDate = identifiers?.birthDate ? formatDate(identifiers.birthDate) : MASK;
  const birthDateText = patient.dobEnc === null ? NOT_ENTERED : shownBirthDate;

  return (
    <Pressable
      aria-label={`${identifiers === null ? 'Show' : 'Hide'} MRN ${mrnText}, date of birth ${birthDateText}`}
      onPress={toggleMask}
    >
      <InsetPanel>
        <Column isFlexible>
          <Row isWrapping gap={spacing.xl}>
            <LabelledValue isMono label="MRN" value={mrnText} />
            <LabelledValue isMono label="Date of birth" value={birthDateText} />
          </Row>
        </Column>
        <Icon name={identifiers === null ? 'show' : 'hide'} color="primary" />
      </InsetPanel>
    </Pressable>
  );
}
