import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Column } from './Column';
import { Text } from './Text';
import { spacing } from './tokens';

interface SheetBodyProps {
  title: string;
  message?: string;
  scrollViewRef?: Ref<ScrollView>;
  contentRef?: Ref<View>;
  children?: ReactNode;
}

/** The scrolling part of a sheet. */
export function SheetBody({
  title,
  message,
  scrollViewRef,
  contentRef,
  children,
}: SheetBodyProps): ReactNode {
  return (
    <ScrollView ref={scrollViewRef} alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <Column gap={spacing.xs}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message !== undefined && <Text color="textSecondary">{message}</Text>}
        </Column>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
});
