import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { Column, Row } from "@/components/layout";
import { useInterruptedSegmentForm } from "@/features/journeys/recording/draft-recovery";
import { useNotificationToasts } from "@/features/notifications/use-notification-toasts";
import { useIsWideLayout } from "@/hooks/use-is-wide-layout";

import { RouteGuard } from "./route-guard";
import { Sidebar } from "./sidebar";
import { useRoleOfOpenTab } from "./use-role-of-open-tab";

export function AppLayout(): ReactElement {
  const isWide = useIsWideLayout();
  useRoleOfOpenTab();
  useNotificationToasts();
  useInterruptedSegmentForm();
  return (
    <Row gap="none" align="stretch" isFlexible>
      {isWide && <Sidebar />}
      <Column gap="none" isFlexible>
        <Stack
          screenOptions={{ headerShown: false }}
          screenLayout={({ route, children }) => <RouteGuard routeName={route.name}>{children}</RouteGuard>}
        >
          <Stack.Screen name="(tabs)" />
        </Stack>
      </Column>
    </Row>
  );
}
