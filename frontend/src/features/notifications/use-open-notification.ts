import { router } from "expo-router";

import { useMarkNotificationsReadMutation, type Notification } from "@/api/generated";
import { roleSelected } from "@/api/session-slice";
import { useAppDispatch } from "@/hooks/use-store";
import { navigateToTab } from "@/utils/navigation";

import { NOTIFICATION_TARGETS } from "./notification-targets";

/** Marks the notification as read, switches to its role, and opens its record. */
export function useOpenNotification(): (notification: Notification) => void {
  const dispatch = useAppDispatch();
  const [markRead] = useMarkNotificationsReadMutation();

  return ({ id, is_read, target, target_id }) => {
    const { role, path, isTab } = NOTIFICATION_TARGETS[target];
    if (!is_read) void markRead({ markReadRequest: { notification_ids: [id] } });
    dispatch(roleSelected(role));
    if (isTab) navigateToTab(path);
    else router.navigate(`${path}/${target_id}`);
  };
}
