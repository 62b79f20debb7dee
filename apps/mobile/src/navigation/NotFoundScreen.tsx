import type { ReactNode } from 'react';

import { EmptyState } from '@/ui/feedback/EmptyState';
import { CenteredScreen } from '@/ui/screens/CenteredScreen';
import { navigateBack } from '@/ui/screens/navigate-back';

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
