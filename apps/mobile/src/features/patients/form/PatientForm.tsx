import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { hasIdentifiers, NO_IDENTIFIERS } from '@/features/patients/identifiers';
import { assertNotStruck } from '@/features/records/forms/assert-not-struck';
import { useMrnCheck } from '@/features/records/forms/useMrnCheck';
import { useRecordId } from '@/features/records/forms/useRecordId';
import { useSubmitEdits } from '@/features/records/forms/useSubmitEdits';
import { formatPatientLabel } from '@/features/records/patient-label';
import { getPatientHref } from '@/features/records/record-routes';
import { useIdentifierCipher } from '@/session/useIdentifierCipher';
import type { Patient, Study } from '@/sync/local-records';
import { DateField } from '@/ui/form/DateField';
import { DropdownField } from '@/ui/form/DropdownField';
import { FieldGroup } from '@/ui/form/FieldGroup';
import { FormScreen } from '@/ui/form/FormScreen';
import { TextField } from '@/ui/form/TextField';

import { buildPatientEdits } from './build-patient-edits';
import { IdentifierFields } from './IdentifierFields';
import { createPatientSchema, type PatientFormValues } from './patient-schema';
import { PRIVATE_INPUT_PROPS } from './private-input-props';
import { useRepeatedMrnConfirmation } from './useRepeatedMrnConfirmation';

interface PatientFormProps {
  title: string;
  /** Null enrolls a new patient. */
  patient: Patient | null;
  initialStudyId: string;
  studies: Study[];
  enrolledPatients: Patient[];
}

export function PatientForm({
  title,
  patient,
  initialStudyId,
  studies,
  enrolledPatients,
}: PatientFormProps): ReactNode {
  const cipher = useIdentifierCipher();
  const newPatientId = useRecordId();
  const patientId = patient?.id ?? newPatientId;
  const otherPatients = enrolledPatients.filter(({ id }) => id !== patientId);
  const storedMrnCheck = useMrnCheck({ id: patientId, mrnEnc: patient?.mrnEnc ?? null });
  const confirmRepeatedMrn = useRepeatedMrnConfirmation(otherPatients);
  const [shownPatient] = useState(patient);
  const [shownIdentifiers, setShownIdentifiers] = useState(
    patient !== null && hasIdentifiers(patient) ? null : NO_IDENTIFIERS,
  );

  const form = useForm({
    resolver: zodResolver(createPatientSchema(otherPatients, storedMrnCheck)),
    defaultValues: {
      subjectId: patient?.subjectId ?? '',
      initials: patient?.initials ?? '',
      studyId: initialStudyId,
      transplantDate: patient?.transplantDate ?? null,
      mrn: '',
      birthDate: '',
      reason: '',
    },
  });
  const submitEdits = useSubmitEdits(
    (input: PatientFormValues) => {
      if (patient !== null) assertNotStruck(patient, 'patient');
      return buildPatientEdits({ patientId, shownPatient, shownIdentifiers, cipher }, input);
    },
    async ({ mrn }) => mrn === null || mrn === shownIdentifiers?.mrn || confirmRepeatedMrn(mrn),
  );

  const { control } = form;
  const isNew = patient === null;
  const studyOptions = studies.map(({ id, protocolNo, name }) => ({
    value: id,
    label: protocolNo ? `${name} · ${protocolNo}` : name,
  }));
  // Every tab has this route, so the group names the tab that opens it.
  const openNewPatient = (): void =>
    router.dismissTo(`/(site)/(tabs)/(patients)${getPatientHref(patientId)}`);

  return (
    <FormScreen
      form={form}
      onSubmit={submitEdits}
      title={title}
      subtitle={shownPatient === null ? undefined : formatPatientLabel(shownPatient)}
      submitLabel="Save patient"
      successMessage={isNew ? 'Patient enrolled' : 'Patient saved'}
      onSaved={isNew ? openNewPatient : undefined}
    >
      <FieldGroup>
        <TextField
          {...PRIVATE_INPUT_PROPS}
          control={control}
          name="subjectId"
          label="Subject ID"
          hint="The ID that the study assigns, never the MRN."
          isMono
          autoCapitalize="characters"
          // Android reports no event for a keyboard that stays open from the search field, so it would cover Save.
          autoFocus={isNew && !Keyboard.isVisible()}
          nextField="initials"
        />
        <TextField
          {...PRIVATE_INPUT_PROPS}
          control={control}
          name="initials"
          label="Initials"
          placeholder="2 or 3 letters"
          autoCapitalize="characters"
          nextField="mrn"
        />
        <DropdownField control={control} name="studyId" label="Study" options={studyOptions} />
        <DateField
          control={control}
          name="transplantDate"
          label="Transplant date (Day 0)"
          placeholder="Optional"
          allowsFuture
          isClearable
        />
      </FieldGroup>
      <IdentifierFields
        form={form}
        shownPatient={shownPatient}
        shownIdentifiers={shownIdentifiers}
        onReveal={setShownIdentifiers}
      />
      {!isNew && (
        <FieldGroup>
          <TextField
            control={control}
            name="reason"
            label="Reason (optional)"
            hint="It appears in the audit trail."
          />
        </FieldGroup>
      )}
    </FormScreen>
  );
}
