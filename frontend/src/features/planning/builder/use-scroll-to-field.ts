import { useEffect, useRef, type Ref } from "react";
import { useWindowDimensions, type LayoutRectangle } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

/** The share of the window that the header and the action bar leave free on the smallest phone. */
const VISIBLE_HEIGHT_RATIO = 0.6;

interface FieldScrolling {
  scrollRef: Ref<KeyboardAwareScrollViewRef>;
  recordFieldLayout(fieldName: string, layout: LayoutRectangle): void;
}

/** Scrolls to the bottom of `invalidFieldName`, where its error is. It stands in for focus, which pickers lack. */
export function useScrollToField(invalidFieldName: string | undefined): FieldScrolling {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const bottomByFieldRef = useRef(new Map<string, number>());
  const visibleHeight = useWindowDimensions().height * VISIBLE_HEIGHT_RATIO;

  useEffect(() => {
    const bottom = invalidFieldName && bottomByFieldRef.current.get(invalidFieldName);
    if (bottom) scrollRef.current?.scrollTo({ y: Math.max(bottom - visibleHeight, 0) });
  }, [invalidFieldName, visibleHeight]);

  return {
    scrollRef,
    recordFieldLayout: (fieldName, { y, height }) => bottomByFieldRef.current.set(fieldName, y + height),
  };
}
