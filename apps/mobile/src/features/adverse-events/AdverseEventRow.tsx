import {
  ATTRIBUTION_LABELS,
  findInconsistencies,
  formatDate,
  formatDateRange,
  formatGrade,
  formatSaeCountdown,
  getSaeDeadline,
  isActive,
} from '@graftline/clinical';
import { type ReactNode } from 'react';

import { useStrikeDescription } from '@/features/records/strike/useStrikeDescription';
import { getWorstSyncState } from '@/features/records/worst-sync-state';
import { type Toxicity } from '@/sync/local-records';
import { Badge } from '@/ui/Badge';
import { BadgedLines } from '@/ui/BadgedLines';
import { Card } from '@/ui/Card';
import { SyncMark } from '@/ui/feedback/SyncMark';
import { Row } from '@/ui/Row';
import { SeverityBadge } from '@/ui/SeverityBadge';
import { Text } from '@/ui/Text';

import { type AdverseEvent, describeEarlierWorstGrade } from './adverse-event';
import { openAdverseEvent } from './event-navigation';

interface Flag {
  label: string;
  tone: 'neutral' | 'info' | 'error';
}

export function AdverseEventRow({ event, now }: { event: AdverseEvent; now: Date }): ReactNode {
  const { toxicity, displayTerm, latestGrade, displayGrade } = event;
  const describeStrike = useStrikeDescription();
  const syncState = getWorstSyncState([toxicity, ...event.scores, ...event.comments]);
  const isStruck = !isActive(toxicity);
  const flags = isStruck ? [] : listFlags(event, now);

  return (
    <Card severity={latestGrade} onPress={() => openAdverseEvent(toxicity)}>
      <BadgedLines
        gap={2}
        heading={
          <Row gap={6} isWrapping>
            <Text variant="row" isStruck={isStruck}>
              {displayTerm}
            </Text>
            {flags.map((flag) => (
              <Badge key={flag.label} {...flag} />
            ))}
          </Row>
        }
        badge={<SeverityBadge label={formatGrade(displayGrade)} severity={latestGrade} isStruck={isStruck} />}
      >
        <Text variant="meta" numberOfLines={2}>
          {isStruck ? describeStrike(toxicity) : describeToxicity(toxicity)}
        </Text>
        <SyncMark state={syncState} />
      </BadgedLines>
    </Card>
  );
}

function describeToxicity({ attribution, onsetDate, resolvedDate }: Toxicity): string {
  const dates =
    resolvedDate === null ? `Onset ${formatDate(onsetDate)}` : formatDateRange(onsetDate, resolvedDate);
  return `${ATTRIBUTION_LABELS[attribution]} · ${dates}`;
}

function listFlags({ toxicity, scores }: AdverseEvent, now: Date): Flag[] {
  const deadline = getSaeDeadline(toxicity);
  const worstGradeLabel = describeEarlierWorstGrade(scores);
  const flags: Flag[] = [];
  if (deadline !== null) flags.push({ label: `SAE ${formatSaeCountdown(deadline, now)}`, tone: 'error' });
  else if (toxicity.serious) flags.push({ label: 'Serious', tone: 'info' });
  if (worstGradeLabel !== null) flags.push({ label: worstGradeLabel, tone: 'neutral' });
  if (toxicity.presentAtBaseline) flags.push({ label: 'Baseline', tone: 'neutral' });
  if (findInconsistencies(toxicity, scores).length > 0)
    flags.push({ label: 'Needs correction', tone: 'error' });
  return flags;
}
