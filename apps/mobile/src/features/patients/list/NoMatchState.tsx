import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useCurrentMember } from '@/session/useCurrentMember';
import { useIdentifierCipher } from '@/session/useIdentifierCipher';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/feedback/EmptyState';

interface NoMatchStateProps {
  isSearching: boolean;
  /** Undefined when no study is selected. */
  onShowAllStudies: (() => void) | undefined;
}

export function NoMatchState({ isSearching, onShowAllStudies }: NoMatchStateProps): ReactNode {
  const isUnlocked = useIdentifierCipher() !== null;
  const canUnlock = useCurrentMember().canWrite && !isUnlocked;
  const action = onShowAllStudies && { label: 'Show all studies', onPress: onShowAllStudies };

  if (!isSearching) return <EmptyState icon="study" title="No patients in this study" action={action} />;
  return (
    <EmptyState
      icon="search"
      title="No matching patient"
      message={
        isUnlocked
          ? 'Check the subject ID or initials. Type an MRN in full, with its leading zeros.'
          : 'Check the subject ID or initials.'
      }
      action={action}
    >
      {canUnlock && (
        <Button
          variant="tonal"
          icon="key"
          label="Unlock MRN search"
          onPress={() => router.navigate('/forms/unlock')}
        />
      )}
    </EmptyState>
  );
}
