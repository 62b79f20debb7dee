import type { PropsWithChildren, ReactNode } from 'react';

import { InputScrollView } from '@/ui/keyboard/InputScrollView';
import { KeyboardSafeArea } from '@/ui/keyboard/KeyboardSafeArea';
import { useBottomPadding } from '@/ui/keyboard/useBottomPadding';
import { spacing } from '@/ui/theme/tokens';

import { Screen } from './Screen';
import { screenStyles } from './screen-styles';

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
