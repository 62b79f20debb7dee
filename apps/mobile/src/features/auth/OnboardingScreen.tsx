import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconCircle } from '@/ui/IconCircle';
import { Logo } from '@/ui/Logo';
import { CenteredScreen } from '@/ui/screens/CenteredScreen';
import { Text } from '@/ui/Text';
import type { IconName } from '@/ui/theme/icons';
import { spacing } from '@/ui/theme/tokens';
import { useIsNarrowWindow } from '@/ui/useIsNarrowWindow';

interface OnboardingScreenProps {
  /** Replaces the logo. */
  icon?: IconName;
  title: string;
  message: string;
  children: ReactNode;
}

/** The frame of every screen before a site. */
export function OnboardingScreen({ icon, title, message, children }: OnboardingScreenProps): ReactNode {
  const isNarrow = useIsNarrowWindow();
  const symbolSize = isNarrow ? 56 : 72;
  const titleVariant = isNarrow ? 'heading' : 'title';

  return (
    <CenteredScreen>
      <View style={[styles.header, isNarrow && styles.narrowHeader]}>
        {icon ? <IconCircle icon={icon} size={symbolSize} /> : <Logo size={symbolSize} />}
        <Text
          role="heading"
          variant={icon ? titleVariant : 'display'}
          color="primary"
          isCentered
          style={styles.title}
        >
          {title}
        </Text>
        <Text variant={isNarrow ? 'detail' : 'body'} color="textSecondary" isCentered style={styles.message}>
          {message}
        </Text>
      </View>
      {children}
    </CenteredScreen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', marginBottom: spacing.lg, paddingHorizontal: spacing.md },
  narrowHeader: { marginBottom: spacing.xs, paddingHorizontal: 0 },
  title: { marginTop: spacing.md, marginBottom: spacing.xs },
  message: { alignSelf: 'stretch' },
});
