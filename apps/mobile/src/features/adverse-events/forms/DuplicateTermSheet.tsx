import { type ReactNode } from 'react';

import { type AdverseEvent, formatGradeAndOnset } from '@/features/adverse-events/adverse-event';
import { type MenuItem, MenuSheet } from '@/ui/sheets/MenuSheet';

interface DuplicateTermSheetProps {
  openEvents: AdverseEvent[];
  onAddGrade: (event: AdverseEvent) => void;
  onRecordSeparately: () => void;
  onClose: () => void;
}

export function DuplicateTermSheet({
  openEvents,
  onAddGrade,
  onRecordSeparately,
  onClose,
}: DuplicateTermSheetProps): ReactNode {
  const gradeItems = openEvents.map((event): MenuItem => ({
    label: `Add a grade to ${event.displayTerm}`,
    subtitle: formatGradeAndOnset(event),
    icon: 'timeline',
    onPress: () => onAddGrade(event),
  }));

  return (
    <MenuSheet
      title="Already open for this patient"
      message="If this is the same episode, add a grade to it so that its history stays together."
      items={[...gradeItems, { label: 'Record a separate event', icon: 'add', onPress: onRecordSeparately }]}
      onClose={onClose}
    />
  );
}
