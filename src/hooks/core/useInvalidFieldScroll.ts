import { createContext, type RefObject, useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

/** Each `Field` adds its view to this set for as long as it shows an error. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);

interface InvalidFieldScroll {
  invalidFields: Set<View>;
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** The view at the top of the scrolled content that contains the fields. */
  contentRef: RefObject<View | null>;
}

function measureTop(field: View, content: View): Promise<number> {
  return new Promise((resolve) => field.measureLayout(content, (_left, top) => resolve(top)));
}

/** Scrolls to the topmost invalid field each time that `submitCount` increases. */
export function useInvalidFieldScroll(submitCount: number): InvalidFieldScroll {
  const [invalidFields] = useState(() => new Set<View>());
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const content = contentRef.current;
    if (submitCount === 0 || invalidFields.size === 0 || !content) return;
    Promise.all([...invalidFields].map((field) => measureTop(field, content))).then((tops) =>
      scrollViewRef.current?.scrollTo({ y: Math.min(...tops), animated: !isMotionReduced }),
    );
  }, [submitCount, invalidFields, isMotionReduced]);

  return { invalidFields, scrollViewRef, contentRef };
}
