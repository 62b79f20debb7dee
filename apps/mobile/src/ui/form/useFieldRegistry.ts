import { useCallback, useRef } from 'react';
import type { View } from 'react-native';

import type { ScrollRefs } from '@/ui/keyboard/InputScrollView';
import { useIsReduceMotionEnabled } from '@/ui/useIsReduceMotionEnabled';

import type { FormScope } from './FormScope';

interface FieldRegistry {
  registerField: FormScope['registerField'];
  getFieldNames: () => string[];
  scrollToTopmostField: (names: string[]) => Promise<void>;
}

// Leaves room for the title of the card that holds the field.
const SCROLL_MARGIN = 64;

/** A field outside `ancestor`, such as one in the form's header, cannot be measured and counts as topmost. */
function measureTop(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) =>
    view.measureLayout(
      ancestor,
      (_left, top) => resolve(top),
      () => resolve(0),
    ),
  );
}

/** Tracks the fields that are on screen, so that the form can scroll to one. */
export function useFieldRegistry({ scrollViewRef, contentRef }: ScrollRefs): FieldRegistry {
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const fieldViewsRef = useRef(new Map<string, View>());

  const registerField = useCallback((name: string, view: View) => {
    fieldViewsRef.current.set(name, view);
    return () => void fieldViewsRef.current.delete(name);
  }, []);

  async function scrollToTopmostField(names: string[]): Promise<void> {
    const content = contentRef.current;
    if (content === null) return;
    const views = names.flatMap((name) => fieldViewsRef.current.get(name) ?? []);
    const tops = await Promise.all(views.map((view) => measureTop(view, content)));
    const y = Math.max(Math.min(...tops) - SCROLL_MARGIN, 0);
    scrollViewRef.current?.scrollTo({ y, animated: !isReduceMotionEnabled });
  }

  return {
    registerField,
    getFieldNames: () => [...fieldViewsRef.current.keys()],
    scrollToTopmostField,
  };
}
