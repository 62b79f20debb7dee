import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { IdentifierPanel } from '@/features/patients/IdentifierPanel';
import { hasIdentifiers, type Identifiers } from '@/features/patients/identifiers';
import { formatPatientLabel } from '@/features/records/patient-label';
import { getAuditHref } from '@/features/records/record-routes';
import { getStrikeLabel } from '@/features/records/strike/strike-target';
import { useCanEdit } from '@/features/records/useCanEdit';
import { useStudy } from '@/features/records/useStudy';
import { useCurrentMember } from '@/session/useCurrentMember';
import { useIdentifierCipher } from '@/session/useIdentifierCipher';
import type { Patient } from '@/sync/local-records';
import { MenuSheet, type MenuItem } from '@/ui/sheets/MenuSheet';

export type PatientSheetName = 'offStudy' | 'backOnStudy' | 'strike';

interface PatientMenuProps {
  patient: Patient;
  onOpenSheet: (sheetName: PatientSheetName) => void;
  onClose: () => void;
}

const UNLOCK_ITEM: MenuItem = {
  label: 'Unlock identifiers',
  subtitle: 'MRN and date of birth are locked on this phone',
  icon: 'key',
  onPress: () => router.navigate('/forms/unlock'),
};

export function PatientMenu({ patient, onOpenSheet, onClose }: PatientMenuProps): ReactNode {
  const cipher = useIdentifierCipher();
  const study = useStudy(patient);
  const canEdit = useCanEdit(patient);
  const canUnlock = useCurrentMember().canWrite && cipher === null && hasIdentifiers(patient);
  const [identifiers, setIdentifiers] = useState<Identifiers | null>(null);

  // Leaving the app masks the identifiers again.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => setIdentifiers(null));
    return () => subscription.remove();
  }, []);

  const auditItem: MenuItem = {
    label: 'Audit trail',
    icon: 'history',
    onPress: () => router.navigate(getAuditHref(patient.id)),
  };
  const studyItems: MenuItem[] =
    patient.offStudyDate === null
      ? [{ label: 'Take off study', icon: 'personOff', onPress: () => onOpenSheet('offStudy') }]
      : [
          { label: 'Edit off-study details', icon: 'calendar', onPress: () => onOpenSheet('offStudy') },
          { label: 'Put back on study', icon: 'undo', onPress: () => onOpenSheet('backOnStudy') },
        ];
  const items: MenuItem[] = canEdit
    ? [
        {
          label: 'Edit patient',
          icon: 'edit',
          onPress: () => router.navigate(`/forms/patient?patientId=${patient.id}`),
        },
        auditItem,
        ...studyItems,
        {
          label: getStrikeLabel('patients'),
          icon: 'strike',
          isDestructive: true,
          onPress: () => onOpenSheet('strike'),
        },
      ]
    : [auditItem];

  return (
    <MenuSheet
      title={formatPatientLabel(patient)}
      message={study?.name}
      items={canUnlock ? [UNLOCK_ITEM, ...items] : items}
      onClose={onClose}
    >
      {cipher !== null && hasIdentifiers(patient) && (
        <IdentifierPanel
          patient={patient}
          cipher={cipher}
          identifiers={identifiers}
          onChange={setIdentifiers}
        />
      )}
    </MenuSheet>
  );
}
