import { type AdverseEvent } from '@/features/adverse-events/adverse-event';
import { type Patient } from '@/sync/local-records';

export interface EventSectionProps {
  patient: Patient;
  event: AdverseEvent;
  /** False for a monitor, and when the patient or the toxicity is struck. */
  canEdit: boolean;
}

export interface EventSheetProps {
  patient: Patient;
  event: AdverseEvent;
  onClose: () => void;
}
