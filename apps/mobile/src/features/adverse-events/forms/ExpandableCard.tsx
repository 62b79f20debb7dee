import { type ReactNode } from 'react';
import { View } from 'react-native';

import { ListGroup } from '@/ui/ListGroup';
import { spacing } from '@/ui/theme/tokens';

interface ExpandableCardProps {
  header: ReactNode;
  isExpanded: boolean;
  children: ReactNode;
}

export function ExpandableCard({ header, isExpanded, children }: ExpandableCardProps): ReactNode {
  return (
    <ListGroup>
      {header}
      {isExpanded && <View style={{ gap: spacing.lg, paddingVertical: spacing.lg }}>{children}</View>}
    </ListGroup>
  );
}
