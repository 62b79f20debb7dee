import { getSignableSequence, getSignatureState, isActive, type SignatureState } from '@graftline/clinical';
import type { ReactNode } from 'react';

import type { AdverseEvent } from '@/features/adverse-events/adverse-event';
import { openReview } from '@/features/adverse-events/event-navigation';
import { useCanSign } from '@/features/records/useCanSign';
import type { PatientChart } from '@/sync/local-records';
import { Notice } from '@/ui/feedback/Notice';

const MESSAGES: Record<SignatureState, string> = {
  unsigned: 'Not signed by an investigator yet',
  signed: 'Signed by the investigator',
  changed: 'Changed since the investigator signed',
};

/** The signature state of an active event, with the Sign action for an investigator. */
export function SignatureNotice({ chart, event }: { chart: PatientChart; event: AdverseEvent }): ReactNode {
  const { toxicity, scores } = event;
  const canSign = useCanSign();
  if (!isActive(toxicity) || !isActive(chart.patient)) return null;

  const signatures = chart.signatures.filter(({ toxicityId }) => toxicityId === toxicity.id);
  const state = getSignatureState(toxicity, scores, signatures);
  const message = MESSAGES[state];
  if (!canSign || state === 'signed') return <Notice icon="signature" message={message} />;
  if (getSignableSequence(toxicity, scores) === null) {
    return <Notice icon="signature" message={`${message}. You can sign once its changes have synced.`} />;
  }
  const signAction = { label: 'Sign', onPress: () => openReview([toxicity.patientId], toxicity.id) };
  return <Notice icon="signature" message={message} action={signAction} />;
}
