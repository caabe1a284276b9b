import { createContext, use, useState, type ReactElement, type ReactNode, type Ref } from "react";
import { StyleSheet, View } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, sizes, spacing } from "@/theme";

import { BackdropGradient } from "./backdrop-gradient";
import { useRefreshControl } from "./use-refresh-control";

const ActionBarHeightContext = createContext<[number, (height: number) => void]>([0, () => undefined]);
/** The width on each side of the screen's centred column. */
const SideMarginContext = createContext(0);

interface ScreenProps {
  /** Usually a header, then a ScrollBody, DataList or QueryView, then an optional ActionBar. */
  children: ReactNode;
  /** The content reaches under the status bar and across the whole width, as a map does. */
  isEdgeToEdge?: boolean;
  /** The content takes the whole width of a tablet, as a dashboard does. */
  isFullWidth?: boolean;
}

export function Screen({ children, isEdgeToEdge, isFullWidth }: ScreenProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const actionBarHeightState = useState(0);
  const [sideMargin, setSideMargin] = useState(0);
  return (
    <View style={[styles.screen, { paddingLeft: left, paddingRight: right }]}>
      <BackdropGradient />
      <View
        onLayout={({ nativeEvent }) => setSideMargin(nativeEvent.layout.x)}
        style={isEdgeToEdge ? styles.screen : [styles.column, isFullWidth && styles.fullWidth, { paddingTop: top }]}
      >
        <ActionBarHeightContext value={actionBarHeightState}>
          <SideMarginContext value={sideMargin}>{children}</SideMarginContext>
        </ActionBarHeightContext>
      </View>
    </View>
  );
}

interface ScrollBodyProps {
  children: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => unknown;
  /** The height of the content below the focused field that also stays above the keyboard. */
  keyboardMargin?: number;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** Scrolls its children, and keeps the focused field above the keyboard and the ActionBar. */
export function ScrollBody({ children, onRefresh, keyboardMargin = spacing.xxl, ref }: ScrollBodyProps): ReactElement {
  const [actionBarHeight] = use(ActionBarHeightContext);
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      ref={ref}
      tabIndex={0}
      bottomOffset={actionBarHeight + keyboardMargin}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[styles.body, { paddingBottom: bottom + spacing.xl }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

interface ActionBarProps {
  children: ReactNode;
  /** The bar does not rise with the keyboard, so that it covers no search results. */
  isBehindKeyboard?: boolean;
}

/** Holds the screen's primary action above the home indicator, or above the keyboard. */
export function ActionBar({ children, isBehindKeyboard }: ActionBarProps): ReactElement {
  const [, setActionBarHeight] = use(ActionBarHeightContext);
  const sideMargin = use(SideMarginContext);
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView enabled={!isBehindKeyboard} offset={{ opened: bottom }}>
      <View
        onLayout={({ nativeEvent }) => setActionBarHeight(nativeEvent.layout.height - bottom)}
        style={[
          styles.actionBar,
          {
            marginHorizontal: -sideMargin,
            paddingHorizontal: sideMargin + spacing.lg,
            paddingBottom: bottom + spacing.md,
          },
        ]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { flex: 1, width: "100%", maxWidth: sizes.maxContentWidth, alignSelf: "center" },
  fullWidth: { maxWidth: "100%" },
  body: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  actionBar: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
});
