import type { ReactElement } from "react";

import { useListInspectionsQuery } from "@/api/generated";
import { useProfile } from "@/api/use-session";
import { buildSection, type ListCell } from "@/components/list-sections";
import type { PillProps } from "@/components/pill";
import { useNow } from "@/hooks/use-now";
import { toServerTime } from "@/utils/clock";
import { joinDetails } from "@/utils/format-text";
import { formatShortDateTime } from "@/utils/format-time";

import { isCriticalFail, isFail } from "../inspection-draft";
import { useInspectionEntries, type InspectionEntry } from "../inspection-outbox";
import { getEntryPill } from "../result/unsent-status";
import { StatusRow } from "../rows/status-row";
import { matchesPlate } from "./agenda";
import type { ListSelection } from "./use-list-selection";

const RESEND_NOTICE_DURATION_MS = 24 * 60 * 60 * 1000;
const EXPIRY_CHECK_INTERVAL_MS = 10 * 60 * 1000;

/** Returns the recently sent entries that named a campaign, but that the server stored without one. */
function useResentEntries(entries: InspectionEntry[]): InspectionEntry[] {
  const cutoffMs = useNow(EXPIRY_CHECK_INTERVAL_MS).getTime() - RESEND_NOTICE_DURATION_MS;
  const candidates = entries.filter(
    ({ sentAtMs = 0, payload }) =>
      toServerTime(sentAtMs).getTime() > cutoffMs && payload.campaign && payload.items.some(isFail),
  );
  const { data } = useListInspectionsQuery({ inspectorId: useProfile().id }, { skip: candidates.length === 0 });
  return candidates.filter((entry) => data?.results.some(({ id, campaign_id }) => id === entry.id && !campaign_id));
}

function describeUnsentEntry({ payload }: InspectionEntry): string {
  if (payload.items.some(isCriticalFail) && payload.vehicle.status !== "out_of_service")
    return "Critical · not yet blocked";
  return joinDetails(payload.campaign?.title ?? "Routine", formatShortDateTime(payload.inspectedAt));
}

/** Returns the sections for inspections that are unsent, or were sent without their campaign. */
export function useOutboxCells(search: string, selection: ListSelection): ListCell[] {
  const entries = useInspectionEntries().filter(({ payload }) => matchesPlate(payload.vehicle.plate, search));
  const resentEntries = useResentEntries(entries);

  const renderEntry = ({ id, status, payload }: InspectionEntry, subtitle: string, pill?: PillProps): ReactElement => (
    <StatusRow
      icon={status === "sent" ? "megaphone" : "cloud-upload"}
      title={payload.vehicle.plate}
      subtitle={subtitle}
      pill={pill}
      tone={payload.items.some(isCriticalFail) ? "danger" : undefined}
      isSelected={selection.inspectionId === id}
      onPress={() => selection.openInspection(id)}
    />
  );

  return [
    ...buildSection({
      title: "Not sent yet",
      rows: entries.filter((entry) => entry.status !== "sent"),
      renderRow: (entry) => renderEntry(entry, describeUnsentEntry(entry), getEntryPill(entry)),
    }),
    ...buildSection({
      title: "Sent without the campaign",
      rows: resentEntries,
      renderRow: (entry) => renderEntry(entry, joinDetails(entry.payload.campaign?.title, "defects still count")),
    }),
  ];
}
