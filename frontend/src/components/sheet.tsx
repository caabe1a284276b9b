import { useEffect, type ReactElement, type ReactNode } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView, KeyboardController } from "react-native-keyboard-controller";
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useWindowBottomInset } from "@/hooks/use-window-bottom-inset";
import { ANIMATION_DURATION_MS, colors, radius, spacing } from "@/theme";

import { IconButton } from "./icon-button";
import { Column, Row } from "./layout";
import { SheetModal } from "./sheet-modal";
import { SheetScrollView } from "./sheet-scroll-view";
import { Text } from "./text";

const DISMISS_DISTANCE = 80;
const SLIDE_TIMING = { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) };

interface SheetProps {
  title: string;
  /** The content draws the title itself. */
  isTitleHidden?: boolean;
  onClose: () => void;
  children: ReactNode;
  /** Actions that stay below the scrolling content. */
  footer?: ReactNode;
  /** The sheet takes most of the screen, and `children` scroll by themselves, as a DataList does. */
  isTall?: boolean;
}

/** A bottom sheet that is open while it is mounted. On iOS, a second sheet must be a child of the first. */
export function Sheet({ title, isTitleHidden, onClose, children, footer, isTall }: SheetProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const bottomInset = useWindowBottomInset();
  const { height: windowHeight } = useWindowDimensions();
  const offsetY = useSharedValue(windowHeight / 2);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    offsetY.set(withTiming(0, SLIDE_TIMING));
  }, [offsetY]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onChange(({ translationY }) => offsetY.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      offsetY.set(withTiming(0, SLIDE_TIMING));
      if (translationY > DISMISS_DISTANCE) onClose();
    });

  function handleBackdropPress(): void {
    // A multiline field's keyboard has no key that hides it, and closing the sheet instead would lose the text.
    if (KeyboardController.isVisible()) void KeyboardController.dismiss();
    else onClose();
  }

  return (
    <SheetModal title={title} onClose={onClose}>
      <GestureHandlerRootView>
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.overlay}>
          <Pressable
            role="button"
            aria-label="Dismiss"
            onPress={handleBackdropPress}
            style={[styles.backdrop, { minHeight: top + spacing.xl }]}
          />
          <Animated.View
            onAccessibilityEscape={() => onClose()}
            style={[styles.sheet, isTall && styles.tallSheet, { paddingBottom: bottomInset }, slideStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                {!isTitleHidden && (
                  <Row>
                    <Text variant="heading" role="heading" style={styles.title}>
                      {title}
                    </Text>
                    <IconButton icon="close" accessibilityLabel="Close" onPress={onClose} />
                  </Row>
                )}
              </View>
            </GestureDetector>
            {isTall ? children : <SheetScrollView hasFooter={Boolean(footer)}>{children}</SheetScrollView>}
            {footer ? (
              <Column gap="sm" style={[styles.footer, isTall && styles.tallFooter]}>
                {footer}
              </Column>
            ) : null}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, backgroundColor: colors.backdrop },
  backdrop: { flexGrow: 1, outlineWidth: 0, outlineStyle: "solid" },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: 560,
    alignSelf: "center",
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  tallSheet: { height: "86%" },
  header: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  handle: { width: 36, height: 4, alignSelf: "center", borderRadius: radius.pill, backgroundColor: colors.inputBorder },
  title: { flex: 1 },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  tallFooter: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.border },
});
