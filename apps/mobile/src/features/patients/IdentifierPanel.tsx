import { formatDate } from '@graftline/clinical';
import type { ReactNode } from 'react';

import type { IdentifierCipher } from '@/crypto/identifier-cipher';
import type { Patient } from '@/sync/local-records';
import { Column } from '@/ui/Column';
import { Icon } from '@/ui/Icon';
import { InsetPanel } from '@/ui/InsetPanel';
import { LabelledValue } from '@/ui/LabelledValue';
import { Pressable } from '@/ui/Pressable';
import { Row } from '@/ui/Row';
import { spacing } from '@/ui/theme/tokens';

import { decryptIdentifiers, type Identifiers } from './identifiers';

interface IdentifierPanelProps {
  patient: Patient;
  cipher: IdentifierCipher;
  /** Null while they are masked. */
  identifiers: Identifiers | null;
  onChange: (identifiers: Identifiers | null) => void;
}

const MASK = '••••••••';

/** The MRN and date of birth, which are decrypted only when the user taps the panel. */
export function IdentifierPanel({ patient, cipher, identifiers, onChange }: IdentifierPanelProps): ReactNode {
  async function toggleMask(): Promise<void> {
    onChange(identifiers === null ? await decryptIdentifiers(cipher, patient) : null);
  }

  function describeIdentifier(ciphertext: string | null, plaintext: string | null | undefined): string {
    if (ciphertext === null) return 'Not entered';
    return identifiers === null ? MASK : (plaintext ?? 'Unreadable');
  }

  const mrnText = describeIdentifier(patient.mrnEnc, identifiers?.mrn);
  const birthDateText = describeIdentifier(
    patient.dobEnc,
    identifiers?.birthDate && formatDate(identifiers.birthDate),
  );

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
