import { router } from "expo-router";
import type { ReactElement } from "react";

import { useIsOffline } from "@/api/use-session";
import { Banner } from "@/components/banner";
import { useAppSelector } from "@/hooks/use-store";
import { selectRefusedCount, selectUnsentCount } from "@/offline/outbox-selectors";
import { formatCount, joinDetails } from "@/utils/format-text";
import { formatShortDateTime } from "@/utils/format-time";

function openOutbox(): void {
  router.push("/saved-records");
}

/** Reports a missing connection, or records that the server refused. `syncedAt` comes from the screen's snapshot. */
export function SyncBanner({ syncedAt }: { syncedAt: string | undefined }): ReactElement | null {
  const isOffline = useIsOffline();
  const unsentCount = useAppSelector(selectUnsentCount);
  const refusedCount = useAppSelector(selectRefusedCount);

  if (isOffline && syncedAt) {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline"
        title={joinDetails("Offline", `last synced ${formatShortDateTime(syncedAt)}`)}
        message={
          unsentCount > 0
            ? `${formatCount(unsentCount, "record is", "records are")} saved on this phone`
            : "You can keep recording"
        }
        onPress={openOutbox}
      />
    );
  }
  if (refusedCount === 0) return null;
  return (
    <Banner
      tone="danger"
      title={`${formatCount(refusedCount, "record needs", "records need")} your attention`}
      message="Open the outbox to fix or discard"
      onPress={openOutbox}
    />
  );
}
