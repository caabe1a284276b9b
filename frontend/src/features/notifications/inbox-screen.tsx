import type { ReactElement } from "react";

import { api, useMarkNotificationsReadMutation, type Notification } from "@/api/generated";
import { usePagedQuery } from "@/api/paging";
import { Badge } from "@/components/badge";
import { Button } from "@/components/button";
import { DataList } from "@/components/data-list";
import { ErrorMessage } from "@/components/field";
import { Column } from "@/components/layout";
import { ListRow } from "@/components/list-row";
import { buildSection } from "@/components/list-sections";
import { Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { Text } from "@/components/text";
import { usePollingOptions } from "@/hooks/use-polling-options";
import { formatDateTime } from "@/utils/format-time";
import { useUnreadCount } from "@/widgets/inbox-button";

import { NOTIFICATION_TARGETS } from "./notification-targets";
import { useOpenNotification } from "./use-open-notification";

export function InboxScreen({ isTab }: { isTab?: boolean }): ReactElement {
  const query = usePagedQuery(
    api.endpoints.listNotifications,
    {},
    { topics: ["notifications"], ...usePollingOptions(30_000) },
  );
  const unreadCount = useUnreadCount();
  const openNotification = useOpenNotification();
  const [markRead, markReadState] = useMarkNotificationsReadMutation();

  const renderRow = (notification: Notification): ReactElement => (
    <ListRow
      leading={
        <Badge
          icon={NOTIFICATION_TARGETS[notification.target].icon}
          tone={notification.is_read ? "neutral" : "accent"}
        />
      }
      title={notification.title}
      subtitle={
        <Column gap="xs">
          <Text variant="caption">{notification.body}</Text>
          <Text variant="caption" color="tertiary">
            {formatDateTime(notification.created_at)}
          </Text>
        </Column>
      }
      onPress={() => openNotification(notification)}
    />
  );

  return (
    <Screen>
      <ScreenHeader
        isTab={isTab}
        title="Inbox"
        subtitle={unreadCount > 0 ? `${unreadCount} unread` : "Updates on your work and rides"}
        trailing={
          unreadCount > 0 && (
            <Button
              label="Mark all read"
              variant="secondary"
              isCompact
              isLoading={markReadState.isLoading}
              onPress={() => markRead({ markReadRequest: {} })}
            />
          )
        }
      >
        <ErrorMessage message={markReadState.error?.message} />
      </ScreenHeader>
      <DataList
        query={query}
        subject="your inbox"
        emptyState={{
          icon: "notifications-outline",
          title: "No notifications yet",
          message: "Assignments and changes appear here.",
        }}
        buildCells={(notifications) => [
          ...buildSection({ title: "New", rows: notifications.filter((row) => !row.is_read), renderRow }),
          ...buildSection({ title: "Earlier", rows: notifications.filter((row) => row.is_read), renderRow }),
        ]}
      />
    </Screen>
  );
}

export function InboxTab(): ReactElement {
  return <InboxScreen isTab />;
}
