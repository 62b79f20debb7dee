import { findInconsistencies, type Inconsistency } from '@graftline/clinical';
import { type ReactNode } from 'react';

import { type AdverseEvent } from '@/features/adverse-events/adverse-event';
import { Notice } from '@/ui/feedback/Notice';

const MESSAGES: Record<Inconsistency, string> = {
  scoreBeforeOnset: 'A score is dated before the onset. Correct the onset or strike the score.',
  scoreAfterResolution:
    'A score is dated after this event resolved. Reopen the event, correct the resolved date or strike the score.',
  scoreAfterFatalGrade: 'A lower score follows grade 5. Strike the score whose grade or date is wrong.',
  severalDeathDates: 'Grade 5 is recorded for more than one date. Strike the score whose date is wrong.',
  fatalGradeNotSerious:
    'This event has grade 5 but is not marked serious. Edit and save it to mark it serious and fatal, or strike the score.',
  fatalGradeWithoutFatalOutcome:
    'This event has grade 5 but its outcome is not fatal. Edit and save it to set the outcome, or strike the score.',
  resolvedDateNotDeathDate:
    'This event has grade 5 but does not end on the date of death. Edit and save it to set that date, or strike the score.',
  fatalOutcomeWithoutFatalGrade:
    'The outcome is fatal but there is no grade 5 score. Add that grade, or edit the outcome, the resolved date and the serious criteria.',
};

export function InconsistencyNotices({ event }: { event: AdverseEvent }): ReactNode {
  return findInconsistencies(event.toxicity, event.scores).map((inconsistency) => (
    <Notice key={inconsistency} tone="error" icon="warning" message={MESSAGES[inconsistency]} />
  ));
}
