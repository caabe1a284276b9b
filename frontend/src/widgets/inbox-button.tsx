import { router } from "expo-router";
import type { ReactElement } from "react";

import { useGetInboxSummaryQuery } from "@/api/generated";
import { IconButton } from "@/components/icon-button";

// The tab bar shows the count on every tab, so this poll does not depend on a screen having focus.
const POLLING_OPTIONS = { pollingInterval: 30_000, skipPollingIfUnfocused: true };

export function useUnreadCount(): number {
  return useGetInboxSummaryQuery(undefined, POLLING_OPTIONS).data?.unread_count ?? 0;
}

export function InboxButton(): ReactElement {
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      icon="notifications-outline"
      accessibilityLabel={unreadCount > 0 ? `Inbox, ${unreadCount} new` : "Inbox"}
      hasBadge={unreadCount > 0}
      onPress={() => router.push("/notifications")}
    />
  );
}
