import { createContext, useRef, type ReactNode, type RefObject } from 'react';
import { ScrollView, TextInput, View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsKeyboardVisible } from './useIsKeyboardVisible';

export interface ScrollRefs {
  scrollViewRef: RefObject<ScrollView | null>;
  /** The scroll view's only child, against which inputs are measured. */
  contentRef: RefObject<View | null>;
}

export function useScrollRefs(): ScrollRefs {
  return { scrollViewRef: useRef<ScrollView>(null), contentRef: useRef<View>(null) };
}

/** Scrolls the enclosing `InputScrollView` until the focused input is in view. */
export const RevealInputContext = createContext<(() => void) | undefined>(undefined);

interface InputScrollViewProps {
  /** For a parent that also scrolls this view. */
  scrollRefs?: ScrollRefs;
  /** Takes only the height of the content, instead of all that the parent offers. */
  fitsContent?: boolean;
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

// Leaves room for the hint or error under an input.
const BOTTOM_MARGIN = 32;

/**
 * Keeps the focused input in view when the keyboard shrinks it. The platform scrolls only when the input
 * gains focus, which is before the keyboard has opened.
 */
export function InputScrollView({
  scrollRefs,
  fitsContent,
  contentStyle,
  children,
}: InputScrollViewProps): ReactNode {
  const ownRefs = useScrollRefs();
  const { scrollViewRef, contentRef } = scrollRefs ?? ownRefs;
  const isKeyboardVisible = useIsKeyboardVisible();
  const scrollOffsetRef = useRef(0);
  const viewportHeightRef = useRef(0);
  const growthStyle = { flexGrow: fitsContent ? 0 : 1 };

  function revealFocusedInput(): void {
    if (!isKeyboardVisible || viewportHeightRef.current === 0 || contentRef.current === null) return;
    // measureLayout does not call back for an input that is outside the content.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const y = top + height + BOTTOM_MARGIN - viewportHeightRef.current;
        if (y > scrollOffsetRef.current) scrollViewRef.current?.scrollTo({ y, animated: false });
      },
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={growthStyle}
      contentContainerStyle={growthStyle}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportHeightRef.current = nativeEvent.layout.height;
        revealFocusedInput();
      }}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        <RevealInputContext value={revealFocusedInput}>{children}</RevealInputContext>
      </View>
    </ScrollView>
  );
}
