import { type CtcaeMatch, type TextSegment } from '@graftline/clinical';
import { type ReactNode } from 'react';

import { Card } from '@/ui/Card';
import { Column } from '@/ui/Column';
import { Icon } from '@/ui/Icon';
import { preventWrapping } from '@/ui/no-break-space';
import { Row } from '@/ui/Row';
import { Span } from '@/ui/Span';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme/tokens';
import { useIsNarrowWindow } from '@/ui/useIsNarrowWindow';

import { formatDefinedGrades } from './term-list-items';

const SYNONYM_PREFIXES = { equivalent: 'Also called', related: 'Suggested for' };

export function TermRow({ match, onPress }: { match: CtcaeMatch; onPress: () => void }): ReactNode {
  const { term, termSegments, synonym } = match;
  const isNarrow = useIsNarrowWindow();
  return (
    <Card onPress={onPress} style={{ paddingVertical: spacing.md }}>
      <Row>
        <Column isFlexible>
          <Text variant="row">{highlightMatches(termSegments)}</Text>
          <Text variant="meta">
            {synonym && (
              <>
                {SYNONYM_PREFIXES[synonym.kind]} {highlightMatches(synonym.segments)}
                {isNarrow ? '\n' : ' · '}
              </>
            )}
            {preventWrapping(formatDefinedGrades(term))}
          </Text>
        </Column>
        <Icon name="chevronRight" size={18} />
      </Row>
    </Card>
  );
}

function highlightMatches(segments: TextSegment[]): ReactNode {
  return segments.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Span key={index} color="primary" isBold>
        {text}
      </Span>
    ) : (
      text
    ),
  );
}
