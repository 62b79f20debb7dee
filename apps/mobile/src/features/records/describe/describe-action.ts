import type { Edit } from '@/sync/edits';
import type { RecordTable } from '@/sync/local-records';

import type { FieldChange } from './describe-field';

export const RECORD_NAMES: Record<RecordTable | 'signatures', string> = {
  patients: 'Patient',
  toxicities: 'Adverse event',
  scoreEntries: 'Score',
  comments: 'Comment',
  acuteAssessments: 'Acute GVHD assessment',
  chronicAssessments: 'Chronic GVHD assessment',
  drugCourses: 'Dose',
  signatures: 'Signature',
};

const CREATE_TITLES: Record<RecordTable, string> = {
  patients: 'Patient enrolled',
  toxicities: 'Adverse event added',
  scoreEntries: 'Score added',
  comments: 'Comment added',
  acuteAssessments: 'Acute GVHD assessed',
  chronicAssessments: 'Chronic GVHD assessed',
  drugCourses: 'Dose added',
};

/** A title such as `Score added`, `Attribution changed` or `Comment struck`. */
export function describeAction(
  table: RecordTable,
  action: Edit['action'],
  fieldChanges: FieldChange[],
): string {
  switch (action) {
    case 'create':
      return CREATE_TITLES[table];
    case 'update':
      return `${fieldChanges.length === 1 ? fieldChanges[0]?.label : RECORD_NAMES[table]} changed`;
    case 'strike':
      return `${RECORD_NAMES[table]} struck`;
    case 'confirm':
      return 'Attribution confirmed';
  }
}
