import type { QueryState } from "@/components/query-state";
import { useNow } from "@/hooks/use-now";
import { useOfflineResource } from "@/offline/offline-resource";
import { isNewerThanSnapshot } from "@/offline/outbox-selectors";
import { useDraftList } from "@/offline/use-draft";
import { toCalendarDate } from "@/utils/company-time";

import { DRAFT_NAME_PREFIX, type InspectionDraft } from "../inspection-draft";
import { useInspectionEntries } from "../inspection-outbox";
import { worklistResource } from "../worklist-resource";
import { buildAgenda, type Agenda } from "./agenda";

const DATE_CHECK_INTERVAL_MS = 60_000;

/** Combines the cached worklist with the drafts and submitted inspections on this phone. */
export function useAgenda(): { query: QueryState<Agenda>; syncedAt: string | undefined } {
  const { currentData: snapshot, ...queryState } = useOfflineResource(worklistResource);
  const entries = useInspectionEntries();
  const drafts = useDraftList<InspectionDraft>(DRAFT_NAME_PREFIX);
  const today = toCalendarDate(useNow(DATE_CHECK_INTERVAL_MS));

  const agenda =
    snapshot &&
    buildAgenda({
      worklist: snapshot.data,
      drafts: drafts.filter((draft) => !entries.some((entry) => entry.id === draft.id)),
      localInspections: entries.filter((entry) => isNewerThanSnapshot(entry, snapshot)).map((entry) => entry.payload),
      today,
    });
  return { query: { ...queryState, currentData: agenda }, syncedAt: snapshot?.syncedAt };
}
