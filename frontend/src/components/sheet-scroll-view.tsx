import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from "react-native";

import { spacing } from "@/theme";

/**
 * Scrolls the focused field into view after the keyboard has shortened the sheet, which iOS does not do itself.
 * KeyboardAwareScrollView does not fit: it would add the keyboard's height a second time.
 */
export function SheetScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offsetY: 0, height: 0 });

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, fieldY, _width, fieldHeight) => {
        const minOffsetY = Math.min(fieldY, fieldY + fieldHeight + spacing.lg - viewportRef.current.height);
        if (minOffsetY > viewportRef.current.offsetY) scrollViewRef.current?.scrollTo({ y: minOffsetY });
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      scrollEventThrottle={100}
      onLayout={({ nativeEvent }) => (viewportRef.current.height = nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (viewportRef.current.offsetY = nativeEvent.contentOffset.y)}
    >
      <View ref={contentRef} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
