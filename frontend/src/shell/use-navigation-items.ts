import { router, usePathname } from "expo-router";
import { useEffect, useState } from "react";
import { BackHandler, Platform } from "react-native";

import { useGetQueueSummaryQuery } from "@/api/generated";
import { useSession } from "@/api/use-session";
import type { IconName } from "@/components/icon";
import { useAppSelector } from "@/hooks/use-store";
import { selectUnsentCount } from "@/offline/outbox-selectors";
import { navigateToTab } from "@/utils/navigation";
import { useUnreadCount } from "@/widgets/inbox-button";
import { ROLES, TABS, type TabName } from "@/widgets/roles";

interface NavigationItem {
  label: string;
  icon: IconName;
  isActive: boolean;
  badgeText: string | null;
  onPress(): void;
}

const MAX_BADGE_COUNT = 99;

/** Android's back button returns from another tab to the role's home before it leaves the app. */
function useBackToHomeTab(homeName: TabName, isOnOtherTab: boolean): void {
  useEffect(() => {
    if (Platform.OS !== "android" || !isOnOtherTab) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      router.navigate(`/${homeName}`);
      return true;
    });
    return () => subscription.remove();
  }, [homeName, isOnOtherTab]);
}

/** The active role's tabs, for the tab bar and the sidebar. */
export function useNavigationItems(): NavigationItem[] {
  const { tabNames } = ROLES[useSession().activeRole];
  const pathname = usePathname();
  const badgeCountByTab: Partial<Record<TabName, number>> = {
    inbox: useUnreadCount(),
    queue: useGetQueueSummaryQuery({}, { skip: !tabNames.includes("queue") }).data?.waiting_count,
    outbox: useAppSelector(selectUnsentCount),
  };

  // A screen that opens above a tab keeps that tab highlighted.
  const currentTabName = tabNames.find((name) => pathname === `/${name}`);
  const [activeTabName, setActiveTabName] = useState(currentTabName);
  if (currentTabName && currentTabName !== activeTabName) setActiveTabName(currentTabName);
  useBackToHomeTab(tabNames[0], currentTabName !== undefined && currentTabName !== tabNames[0]);

  return tabNames.map((name) => {
    const isActive = name === activeTabName;
    const badgeCount = badgeCountByTab[name] ?? 0;
    const badgeText = badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(badgeCount);
    return {
      label: TABS[name].label,
      icon: isActive ? TABS[name].activeIcon : TABS[name].icon,
      isActive,
      badgeText: badgeCount > 0 ? badgeText : null,
      onPress: () => navigateToTab(`/${name}`),
    };
  });
}
