import { useContext, useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/ui/feedback/useAnnouncement';
import { Text } from '@/ui/Text';

import { FormScopeContext } from './FormScope';

interface FieldFrameProps {
  name: string;
  label?: string;
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** For a row of a `ListGroup`, which has no gap between its rows. */
  isListRow?: boolean;
  children: ReactNode;
}

/** A control's label, hint and error. The form scrolls to it when `name` is its first invalid field. */
export function FieldFrame({
  name,
  label,
  isLabelHidden,
  hint,
  error,
  isListRow,
  children,
}: FieldFrameProps): ReactNode {
  const registerField = useContext(FormScopeContext)?.registerField;
  const viewRef = useRef<View>(null);
  const messageStyle = isListRow && { marginTop: -10, marginBottom: 12 };
  useAnnouncement(error ?? null);

  useEffect(() => {
    if (viewRef.current !== null) return registerField?.(name, viewRef.current);
  }, [name, registerField]);

  return (
    <View ref={viewRef} collapsable={false} style={{ flexShrink: 1, gap: 6 }}>
      {label !== undefined && !isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      {error !== undefined && (
        <Text role="alert" variant="meta" color="error" style={messageStyle}>
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" style={messageStyle}>
          {hint}
        </Text>
      )}
    </View>
  );
}
