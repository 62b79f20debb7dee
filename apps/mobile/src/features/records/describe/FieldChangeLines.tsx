import type { ReactNode } from 'react';

import { Span } from '@/ui/Span';
import { Text } from '@/ui/Text';

import type { FieldChange } from './describe-field';

/** One "old → new" line per change. A single change has no label, because the title above names its field. */
export function FieldChangeLines({ changes }: { changes: FieldChange[] }): ReactNode {
  return changes.map(({ label, oldText, newText }) => (
    <Text key={label} variant="detail" aria-label={`${label} from ${oldText} to ${newText}`}>
      {changes.length > 1 && `${label}: `}
      <Span isStruck>{oldText}</Span> → <Span isBold>{newText}</Span>
    </Text>
  ));
}
