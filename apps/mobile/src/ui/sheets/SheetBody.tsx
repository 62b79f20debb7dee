import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/ui/Column';
import { InputScrollView, type ScrollRefs } from '@/ui/keyboard/InputScrollView';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme/tokens';

interface SheetBodyProps {
  title: string;
  message?: string;
  scrollRefs?: ScrollRefs;
  children?: ReactNode;
}

/** The scrolling part of a sheet. */
export function SheetBody({ title, message, scrollRefs, children }: SheetBodyProps): ReactNode {
  return (
    <InputScrollView fitsContent scrollRefs={scrollRefs} contentStyle={styles.content}>
      <Column gap={spacing.xs}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {message !== undefined && <Text color="textSecondary">{message}</Text>}
      </Column>
      {children}
    </InputScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
});
