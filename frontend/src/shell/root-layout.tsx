import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { DarkTheme, Stack, ThemeProvider } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { selectHasAppAccess } from "@/api/session-slice";
import { ToastProvider } from "@/components/toast";
import { useAppSelector } from "@/hooks/use-store";
import { WindowBottomInsetContext } from "@/hooks/use-window-bottom-inset";
import { colors } from "@/theme";

const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, Inter_800ExtraBold, ...Ionicons.font };
const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.background },
};

export function RootLayout(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isRestored = useAppSelector((state) => state.session.isRestored);
  const isSignedIn = useAppSelector((state) => state.session.current !== null);
  const hasAppAccess = useAppSelector(selectHasAppAccess);
  const { bottom } = useSafeAreaInsets();
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <WindowBottomInsetContext value={bottom}>
        <ToastProvider isSignedIn={isSignedIn}>
          <StatusBar style="light" />
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Protected guard={hasAppAccess}>
              <Stack.Screen name="(app)" />
            </Stack.Protected>
            <Stack.Protected guard={isSignedIn && !hasAppAccess}>
              <Stack.Screen name="privacy-consent" />
            </Stack.Protected>
            <Stack.Protected guard={!isSignedIn}>
              <Stack.Screen name="(signed-out)" />
            </Stack.Protected>
          </Stack>
        </ToastProvider>
      </WindowBottomInsetContext>
    </ThemeProvider>
  );
}
