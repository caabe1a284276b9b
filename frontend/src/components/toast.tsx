import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ANIMATION_DURATION_MS, colors, getTranslucentColor, radius, spacing, type Tone } from "@/theme";

import { Icon, type IconName } from "./icon";
import { IconButton } from "./icon-button";
import { ListRow } from "./list-row";

const CONFIRMATION_DURATION_MS = 3000;
const ACTIONABLE_DURATION_MS = 6000;

interface Toast {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  onPress?: () => void;
}

const ShowToastContext = createContext<(toast: Toast) => void>(() => undefined);

export function useShowToast(): (toast: Toast) => void {
  return use(ShowToastContext);
}

function ToastView({ toast, onDismiss }: { toast: Toast; onDismiss: () => void }): ReactElement {
  const {
    title,
    message,
    tone = "accent",
    icon = tone === "danger" ? "alert-circle" : "checkmark-circle",
    onPress,
  } = toast;
  const { top } = useSafeAreaInsets();

  function openToast(): void {
    onDismiss();
    onPress?.();
  }

  return (
    <View style={[styles.overlay, { top: top + spacing.sm }, !onPress && styles.passThrough]}>
      <Animated.View
        role="status"
        entering={FadeInUp.duration(ANIMATION_DURATION_MS)}
        style={[styles.toast, { borderColor: getTranslucentColor(tone, 0.5) }]}
      >
        <ListRow
          leading={<Icon name={icon} size={24} color={tone} />}
          title={title}
          subtitle={message}
          onPress={onPress && openToast}
          action={
            onPress && <IconButton isPlain icon="close" accessibilityLabel="Dismiss notification" onPress={onDismiss} />
          }
        />
      </Animated.View>
    </View>
  );
}

export function ToastProvider({ isSignedIn, children }: { isSignedIn: boolean; children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  // A toast can hold a user's notification, which must not stay on the sign-in screen.
  const [wasSignedIn, setWasSignedIn] = useState(isSignedIn);
  if (isSignedIn !== wasSignedIn) {
    setWasSignedIn(isSignedIn);
    if (!isSignedIn) setToast(null);
  }

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(`${toast.title}. ${toast.message ?? ""}`);
    const timer = setTimeout(() => setToast(null), toast.onPress ? ACTIONABLE_DURATION_MS : CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      {children}
      {toast && <ToastView toast={toast} onDismiss={() => setToast(null)} />}
    </ShowToastContext>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    left: spacing.md,
    right: spacing.md,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  passThrough: { pointerEvents: "none" },
  toast: {
    width: "100%",
    maxWidth: 480,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    backgroundColor: colors.raisedSurface,
    boxShadow: `0 8px 24px ${colors.backdrop}`,
  },
});
