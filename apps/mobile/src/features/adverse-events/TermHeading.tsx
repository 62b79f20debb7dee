import { type ReactNode } from 'react';
import { View } from 'react-native';

import { Column } from '@/ui/Column';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme/tokens';

// In the heading size, a longer title takes three or more lines on a small phone.
const LARGE_TITLE_MAX_LENGTH = 24;

interface TermHeadingProps {
  title: string;
  subtitle: string;
  trailing?: ReactNode;
  isStruck?: boolean;
}

export function TermHeading({ title, subtitle, trailing, isStruck }: TermHeadingProps): ReactNode {
  const titleVariant = title.length <= LARGE_TITLE_MAX_LENGTH ? 'heading' : 'header';
  return (
    <Column gap={2}>
      <Row isSpread>
        <Text role="heading" variant={titleVariant} isStruck={isStruck}>
          {title}
        </Text>
        {/* The negative margin keeps a button's touch target from making the row taller. */}
        <View style={{ marginVertical: -spacing.sm }}>{trailing}</View>
      </Row>
      <Text variant="meta">{subtitle}</Text>
    </Column>
  );
}
