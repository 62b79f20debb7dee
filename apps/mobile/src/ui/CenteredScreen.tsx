import type { PropsWithChildren, ReactNode } from 'react';

import { InputScrollView } from './InputScrollView';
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
        <InputScrollView
          contentStyle={[
            screenStyles.scrollContent,
            screenStyles.stack,
            { justifyContent: 'center', paddingTop: spacing.lg, paddingBottom },
          ]}
        >
          {children}
        </InputScrollView>
      </Screen>
    </KeyboardSafeArea>
  );
}
