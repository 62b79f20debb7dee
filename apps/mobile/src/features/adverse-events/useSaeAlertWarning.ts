import { getSaeDeadline } from '@graftline/clinical';

import { hasInvestigator } from '@/features/team/roles';
import { type Toxicity } from '@/sync/local-records';
import { useSiteDirectory } from '@/sync/useSiteDirectory';

import { useHasUnsentSae } from './useHasUnsentSae';

/** Returns why no investigator has been mailed about a serious event among `toxicities`, or null. */
export function useSaeAlertWarning(toxicities: Toxicity[]): string | null {
  const isUnsent = useHasUnsentSae(toxicities);
  const { members } = useSiteDirectory();
  if (isUnsent) {
    return 'No one has been alerted yet: the serious event has not synced. Tell an investigator directly.';
  }
  const isReportDue = toxicities.some((toxicity) => getSaeDeadline(toxicity) !== null);
  return isReportDue && !hasInvestigator(members)
    ? 'Your team has no investigator to alert. Tell the study doctor directly, and ask an admin to invite them.'
    : null;
}
