import { formatGrade, hasFatalGrade, isActive, isOpenToxicity } from '@graftline/clinical';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { TermHeading } from '@/features/adverse-events/TermHeading';
import { useCurrentMember } from '@/session/useCurrentMember';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { SyncMark } from '@/ui/feedback/SyncMark';
import { Row } from '@/ui/Row';
import { SeverityBadge } from '@/ui/SeverityBadge';
import { spacing } from '@/ui/theme/tokens';
import { ValueGrid } from '@/ui/ValueGrid';

import { describeTerm, listEventFacts } from './event-facts';
import { type EventSectionProps } from './event-props';
import { ReentrySheet } from './ReentrySheet';
import { ReopenSheet } from './ReopenSheet';
import { ResolveSheet } from './ResolveSheet';

export function SummaryCard({ patient, event, canEdit }: EventSectionProps): ReactNode {
  const { toxicity, scores, displayTerm, latestGrade, displayGrade } = event;
  const [openSheet, setOpenSheet] = useState<'resolve' | 'reopen' | 'reenter' | null>(null);
  const sheetProps = { patient, event, onClose: () => setOpenSheet(null) };
  const { canWrite } = useCurrentMember();
  const isStruck = !isActive(toxicity);
  const isOpen = isOpenToxicity(toxicity);

  return (
    <Card severity={latestGrade} style={{ gap: spacing.md }}>
      <TermHeading
        title={displayTerm}
        subtitle={describeTerm(event)}
        isStruck={isStruck}
        trailing={
          <SeverityBadge label={formatGrade(displayGrade)} severity={latestGrade} isStruck={isStruck} />
        }
      />
      <ValueGrid items={listEventFacts(event)} isStruck={isStruck} />
      <SyncMark state={toxicity.syncState} />
      {canEdit && (
        <Row>
          <Button
            label="Edit"
            variant="outline"
            isFlexible
            onPress={() =>
              router.navigate(`/forms/edit-adverse-event?patientId=${patient.id}&toxicityId=${toxicity.id}`)
            }
          />
          {!hasFatalGrade(scores) && (
            <Button
              label={isOpen ? 'Mark resolved' : 'Reopen'}
              variant="outline"
              isFlexible
              onPress={() => setOpenSheet(isOpen ? 'resolve' : 'reopen')}
            />
          )}
        </Row>
      )}
      {canWrite && isStruck && (
        <Button label="Enter again" variant="outline" onPress={() => setOpenSheet('reenter')} />
      )}
      {openSheet === 'reenter' && <ReentrySheet {...sheetProps} />}
      {openSheet === 'resolve' && <ResolveSheet {...sheetProps} />}
      {openSheet === 'reopen' && <ReopenSheet {...sheetProps} />}
    </Card>
  );
}
