import { Redirect } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { ReactElement, ReactNode } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { useSession } from "@/api/use-session";
import { useIsWideLayout } from "@/hooks/use-is-wide-layout";
import { ROLES } from "@/widgets/roles";

import { RouteGuard } from "./route-guard";
import { TabBar } from "./tab-bar";

/** The tab bar or the sidebar already covers one safe-area inset, so the screen must not add it again. */
function TabScreenInsets({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  return (
    <SafeAreaInsetsContext value={isWide ? { ...insets, left: 0 } : { ...insets, bottom: 0 }}>
      {children}
    </SafeAreaInsetsContext>
  );
}

export function TabsLayout(): ReactElement {
  const isWide = useIsWideLayout();
  return (
    <Tabs
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      tabBar={() => (isWide ? null : <TabBar />)}
      screenLayout={({ route, children }) => (
        <TabScreenInsets>
          <RouteGuard routeName={route.name}>{children}</RouteGuard>
        </TabScreenInsets>
      )}
    />
  );
}

export function HomeRedirect(): ReactElement {
  return <Redirect href={`/${ROLES[useSession().activeRole].tabNames[0]}`} />;
}
