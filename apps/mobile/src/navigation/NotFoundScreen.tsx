import type { ReactNode } from 'react';

import { CenteredScreen } from '@/ui/CenteredScreen';
import { EmptyState } from '@/ui/EmptyState';
import { navigateBack } from '@/ui/navigate-back';

export function NotFoundScreen(): ReactNode {
  return (
    <CenteredScreen>
      <EmptyState
        icon="link"
        title="This link does not work"
        message="It may be incomplete, or meant for a newer version of Graftline."
        action={{ label: 'Continue', onPress: navigateBack }}
      />
    </CenteredScreen>
  );
}
