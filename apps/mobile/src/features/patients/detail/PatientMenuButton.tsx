import { useState, type ReactNode } from 'react';

import { formatPatientLabel } from '@/features/records/patient-label';
import { StrikeSheet } from '@/features/records/strike/StrikeSheet';
import type { Patient } from '@/sync/local-records';
import { IconButton } from '@/ui/IconButton';

import { BackOnStudySheet } from './BackOnStudySheet';
import { OffStudySheet } from './OffStudySheet';
import { PatientMenu, type PatientSheetName } from './PatientMenu';

export function PatientMenuButton({ patient }: { patient: Patient }): ReactNode {
  const [openSheet, setOpenSheet] = useState<PatientSheetName | 'menu' | null>(null);
  const sheetProps = { patient, onClose: () => setOpenSheet(null) };

  return (
    <>
      <IconButton icon="more" label="Patient menu" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && <PatientMenu {...sheetProps} onOpenSheet={setOpenSheet} />}
      {openSheet === 'offStudy' && <OffStudySheet {...sheetProps} />}
      {openSheet === 'backOnStudy' && <BackOnStudySheet {...sheetProps} />}
      {openSheet === 'strike' && (
        <StrikeSheet
          {...sheetProps}
          target={{ table: 'patients', record: patient, title: formatPatientLabel(patient) }}
        />
      )}
    </>
  );
}
