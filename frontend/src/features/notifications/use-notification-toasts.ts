import { useSocketEvent } from "@/api/use-socket-event";
import { useShowToast } from "@/components/toast";

import { NOTIFICATION_TARGETS } from "./notification-targets";
import { useOpenNotification } from "./use-open-notification";

export function useNotificationToasts(): void {
  const showToast = useShowToast();
  const openNotification = useOpenNotification();

  useSocketEvent((event) => {
    if (event.type !== "notification") return;
    const { notification } = event;
    showToast({
      title: notification.title,
      message: notification.body,
      tone: "info",
      icon: NOTIFICATION_TARGETS[notification.target].icon,
      onPress: () => openNotification(notification),
    });
  });
}
