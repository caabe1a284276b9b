import type { ReactElement } from "react";

import { shareSpreadsheet } from "@/api/downloads";
import { IconButton } from "@/components/icon-button";
import { useShowToast } from "@/components/toast";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useAppDispatch } from "@/hooks/use-store";
import type { DateRange } from "@/utils/company-time";
import { getUserMessage } from "@/utils/user-message";
import type { HubChoice } from "@/widgets/hub-picker";

interface ShareButtonProps {
  hub: HubChoice | null;
  range: DateRange;
}

function buildFileName({ hub, range }: ShareButtonProps): string {
  const stem = `siteway analytics ${hub?.name ?? ""} ${range.start_date} to ${range.end_date}`;
  // A hub's name can contain characters that a file name cannot, such as "/".
  return `${stem.toLowerCase().replace(/[^a-z0-9]+/g, "-")}.csv`;
}

export function ShareButton({ hub, range }: ShareButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { runAction, isRunning } = useAsyncAction(async () => {
    try {
      await dispatch(
        shareSpreadsheet(buildFileName({ hub, range }), "csv", "/api/v1/analytics/export", {
          ...range,
          hub_id: hub?.id,
        }),
      );
    } catch (error) {
      showToast({ tone: "danger", title: "The figures were not shared", message: getUserMessage(error) });
    }
  });
  return (
    <IconButton icon="share-outline" accessibilityLabel="Share as CSV" isDisabled={isRunning} onPress={runAction} />
  );
}
