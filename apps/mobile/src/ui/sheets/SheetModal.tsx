import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Modal, Pressable, View } from 'react-native';

import { KeyboardSafeArea } from '@/ui/keyboard/KeyboardSafeArea';
import { useBottomPadding } from '@/ui/keyboard/useBottomPadding';
import { SlideIn } from '@/ui/SlideIn';
import { SurfaceContext } from '@/ui/theme/SurfaceContext';
import { createThemedStyles } from '@/ui/theme/themed-styles';
import { radius, spacing } from '@/ui/theme/tokens';
import { useIsReduceMotionEnabled } from '@/ui/useIsReduceMotionEnabled';

import type { SheetPresentation } from './useSheetPresentation';

interface SheetModalProps {
  label: string;
  presentation: SheetPresentation;
  /** Called for a tap outside the panel, Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  footer: ReactNode;
  children: ReactNode;
}

// Keeps a tall panel under the tallest status bar.
const BACKDROP_MIN_HEIGHT = 68;

/** The Modal, scrim and panel that every kind of sheet is built on. */
export function SheetModal({
  label,
  presentation,
  onRequestClose,
  footer,
  children,
}: SheetModalProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const [isFullHeight, setIsFullHeight] = useState(false);

  // Modal unmounts its content when the dismissal ends. Its onDismiss prop is never called on Android.
  const [contentView, setContentView] = useState<View | null>(null);
  const isDismissed = !presentation.isVisible && contentView === null;
  const reportDismissal = useEffectEvent(() => presentation.onDismissed?.());
  useEffect(() => {
    if (isDismissed) reportDismissal();
  }, [isDismissed]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={isReduceMotionEnabled ? 'none' : 'fade'}
      visible={presentation.isVisible}
      onRequestClose={onRequestClose}
    >
      <View ref={setContentView} style={styles.scrim}>
        <KeyboardSafeArea>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onRequestClose}
            onLayout={({ nativeEvent }) =>
              setIsFullHeight(Math.round(nativeEvent.layout.height) <= BACKDROP_MIN_HEIGHT)
            }
            style={styles.backdrop}
          />
          <SlideIn
            distance={64}
            onAccessibilityEscape={onRequestClose}
            style={[styles.panel, { paddingBottom }]}
          >
            <View style={styles.handle} />
            <SurfaceContext value>
              {children}
              <View style={[styles.footer, isFullHeight && styles.dividedFooter]}>{footer}</View>
            </SurfaceContext>
          </SlideIn>
        </KeyboardSafeArea>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, overflow: 'hidden', backgroundColor: colors.scrim },
  backdrop: { flexGrow: 1, minHeight: BACKDROP_MIN_HEIGHT },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: 10,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  footer: {
    gap: 10,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: 'transparent',
  },
  // The body of a full-height panel scrolls under this line.
  dividedFooter: { borderTopColor: colors.border },
}));
