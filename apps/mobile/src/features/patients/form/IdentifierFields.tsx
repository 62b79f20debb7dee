import { formatDate } from '@graftline/clinical';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { IdentifierPanel } from '@/features/patients/IdentifierPanel';
import type { Identifiers } from '@/features/patients/identifiers';
import { useIdentifierCipher } from '@/session/useIdentifierCipher';
import type { Patient } from '@/sync/local-records';
import { CardHeader } from '@/ui/CardHeader';
import { Notice } from '@/ui/feedback/Notice';
import { FieldGroup } from '@/ui/form/FieldGroup';
import { TextField } from '@/ui/form/TextField';
import { Icon } from '@/ui/Icon';

import type { PatientFormInput, PatientFormValues } from './patient-schema';
import { PRIVATE_INPUT_PROPS } from './private-input-props';

interface IdentifierFieldsProps {
  form: UseFormReturn<PatientFormInput, unknown, PatientFormValues>;
  shownPatient: Patient | null;
  /** Null until the user reveals the patient's stored identifiers. */
  shownIdentifiers: Identifiers | null;
  onReveal: (identifiers: Identifiers | null) => void;
}

const UNREADABLE_HINT = 'The saved value cannot be read. Enter it again, or leave this empty to keep it.';

export function IdentifierFields(props: IdentifierFieldsProps): ReactNode {
  return (
    <FieldGroup>
      <CardHeader
        title="Identifiers"
        subtitle="Optional. Encrypted on this phone, and never shown in reports."
        trailing={<Icon name="shield" color="primary" />}
      />
      <IdentifierInputs {...props} />
    </FieldGroup>
  );
}

function IdentifierInputs({
  form,
  shownPatient,
  shownIdentifiers,
  onReveal,
}: IdentifierFieldsProps): ReactNode {
  const cipher = useIdentifierCipher();

  function fillInputs(identifiers: Identifiers | null): void {
    form.setValue('mrn', identifiers?.mrn ?? '');
    form.setValue('birthDate', identifiers?.birthDate ? formatDate(identifiers.birthDate) : '');
    onReveal(identifiers);
  }

  if (cipher === null) {
    return (
      <Notice
        icon="lock"
        message={`MRN and date of birth are locked on this phone. ${shownIdentifiers === null ? 'Saving leaves them as they are.' : 'You can save now and add them later.'}`}
        action={{ label: 'Unlock', onPress: () => router.navigate('/forms/unlock') }}
      />
    );
  }
  if (shownPatient !== null && shownIdentifiers === null) {
    return (
      <IdentifierPanel patient={shownPatient} cipher={cipher} identifiers={null} onChange={fillInputs} />
    );
  }
  return (
    <>
      <TextField
        {...PRIVATE_INPUT_PROPS}
        control={form.control}
        name="mrn"
        label="Medical record number"
        hint={shownPatient?.mrnEnc && !shownIdentifiers?.mrn ? UNREADABLE_HINT : undefined}
        isMono
        autoCapitalize="characters"
        nextField="birthDate"
      />
      <TextField
        {...PRIVATE_INPUT_PROPS}
        control={form.control}
        name="birthDate"
        label="Date of birth"
        hint={shownPatient?.dobEnc && !shownIdentifiers?.birthDate ? UNREADABLE_HINT : undefined}
        placeholder="Such as 23 Apr 1968"
        keyboardType="numbers-and-punctuation"
      />
    </>
  );
}
