import { formatDateTime, getSignatureState } from '@graftline/clinical';
import type { ReactNode } from 'react';

import type { AdverseEvent } from '@/features/adverse-events/adverse-event';
import type { PatientChart, Signature } from '@/sync/local-records';
import { IconCircle } from '@/ui/IconCircle';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { SectionHeader } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';

/** Every signature of the event, newest first. */
export function SignatureSection({ chart, event }: { chart: PatientChart; event: AdverseEvent }): ReactNode {
  const signatures = chart.signatures
    .filter(({ toxicityId }) => toxicityId === event.toxicity.id)
    .sort((left, right) => right.sequence - left.sequence);
  if (signatures.length === 0) return null;

  return (
    <>
      <SectionHeader title="Signatures" />
      <ListGroup>
        {signatures.map((signature) => (
          <SignatureRow key={signature.id} signature={signature} event={event} />
        ))}
      </ListGroup>
    </>
  );
}

function SignatureRow({ signature, event }: { signature: Signature; event: AdverseEvent }): ReactNode {
  const { signerName, meaning, signedAt } = signature;
  const isCurrent = getSignatureState(event.toxicity, event.scores, [signature]) === 'signed';
  const scope = `${meaning} ${isCurrent ? 'this version' : 'an earlier version'}`;

  return (
    <ListRow
      leading={<IconCircle icon="signature" />}
      title={signerName}
      subtitle={formatDateTime(signedAt)}
      aria-label={`Signed by ${signerName}, ${scope}, ${formatDateTime(signedAt)}`}
    >
      <Text variant="detail">{scope}</Text>
    </ListRow>
  );
}
