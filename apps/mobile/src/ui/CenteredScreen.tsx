import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { KeyboardSafeArea } from './KeyboardSafeArea';
import { Screen } from './Screen';
import { screenStyles } from './screen-styles';
import { spacing } from './tokens';
import { useBottomPadding } from './useBottomPadding';

export function CenteredScreen({ children }: PropsWithChildren): ReactNode {
  const paddingBottom = useBottomPadding();
  return (
    <KeyboardSafeArea>
      <Screen>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            screenStyles.scrollContent,
            screenStyles.stack,
            { justifyContent: 'center', paddingTop: spacing.lg, paddingBottom },
          ]}
        >
          {children}
        </ScrollView>
      </Screen>
    </KeyboardSafeArea>
  );
}
