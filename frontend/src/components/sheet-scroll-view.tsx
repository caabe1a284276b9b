import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from "react-native";

import { colors, spacing } from "@/theme";

interface SheetScrollViewProps {
  children: ReactNode;
  /** A line then separates overflowing content from the footer. */
  hasFooter: boolean;
}

/**
 * Scrolls the focused field into view after the keyboard has shortened the sheet, which iOS does not do itself.
 * KeyboardAwareScrollView does not fit: it would add the keyboard's height a second time.
 */
export function SheetScrollView({ children, hasFooter }: SheetScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const offsetYRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = Math.round(contentHeight - viewportHeight) > 0;

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, fieldY, _width, fieldHeight) => {
        const minOffsetY = Math.min(fieldY, fieldY + fieldHeight + spacing.lg - viewportHeight);
        if (minOffsetY > offsetYRef.current) scrollViewRef.current?.scrollTo({ y: minOffsetY });
      });
    });
    return () => subscription.remove();
  }, [viewportHeight]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      scrollEventThrottle={100}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      onScroll={({ nativeEvent }) => (offsetYRef.current = nativeEvent.contentOffset.y)}
      style={hasFooter && isOverflowing && styles.divided}
    >
      <View ref={contentRef} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  divided: { marginBottom: spacing.sm, borderBottomWidth: 1, borderColor: colors.border },
});
