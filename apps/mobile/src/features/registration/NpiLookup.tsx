import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useApiClient } from '@/session/useApiClient';
import { Notice } from '@/ui/feedback/Notice';
import { Checkbox } from '@/ui/inputs/Checkbox';
import { InsetPanel } from '@/ui/InsetPanel';

interface NpiLookupProps {
  npi: string;
  confirmedName: string | null;
  /** Receives null when the user withdraws the confirmation. */
  onConfirm: (providerName: string | null) => void;
}

/** Shows the registry's name for `npi`. The form never waits for it. */
export function NpiLookup({ npi, confirmedName, onConfirm }: NpiLookupProps): ReactNode {
  const api = useApiClient();
  const lookupQuery = useQuery({
    queryKey: ['npi', npi],
    queryFn: ({ signal }) => api.get('/registration/npi/{npi}', { path: { npi }, signal }),
    staleTime: Infinity,
  });
  const providerName = confirmedName ?? lookupQuery.data?.providerName;

  if (providerName) {
    return (
      <InsetPanel>
        <Checkbox
          label={providerName}
          description={
            confirmedName === null
              ? 'Found in the NPI registry. Tap to confirm that it is you.'
              : 'Confirmed as your entry in the NPI registry.'
          }
          isChecked={confirmedName !== null}
          onChange={(isChecked) => onConfirm(isChecked ? providerName : null)}
        />
      </InsetPanel>
    );
  }
  if (lookupQuery.isPending) return <Notice icon="search" message="Looking up this NPI…" />;
  if (lookupQuery.isError) {
    return (
      <Notice
        message="The lookup did not work. You can save without a match."
        action={{ label: 'Try again', onPress: () => lookupQuery.refetch() }}
      />
    );
  }
  return <Notice message="No active provider has this NPI. You can save without a match." />;
}
