import { http } from "msw";

import type { InboxSummary, MarkReadRequest, Notification } from "@/api/generated";

import { createCollection } from "./collection";
import { buildApiUrl, replyWithNoContent, replyWithPage, replyWithRow } from "./replies";

export const notifications = createCollection<Notification>();

export const notificationHandlers = [
  http.get(buildApiUrl("/notifications"), () => replyWithPage(notifications.listRows())),
  http.get(buildApiUrl("/notifications/summary"), () =>
    replyWithRow({
      unread_count: notifications.listRows().filter((row) => !row.is_read).length,
    } satisfies InboxSummary),
  ),
  http.post<never, MarkReadRequest>(buildApiUrl("/notifications/read"), async ({ request }) => {
    const { notification_ids } = await request.json();
    const rows = notifications.listRows().filter((row) => notification_ids?.includes(row.id) ?? true);
    notifications.saveRows(...rows.map((row) => ({ ...row, is_read: true })));
    return replyWithNoContent();
  }),
  http.post(buildApiUrl("/push/registrations"), replyWithNoContent),
];
