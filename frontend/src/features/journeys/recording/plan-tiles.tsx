import type { ReactElement } from "react";

import { Row } from "@/components/layout";
import { StatTile } from "@/components/stat-tile";
import { getToday, toCalendarDate } from "@/utils/company-time";
import { formatRelativeDate, formatTime } from "@/utils/format-time";

import { formatQuantity } from "../quantity";
import type { LocalSegment } from "./apply-outbox";

/** The quantity and the planned time, for a start form, which has no quantity field. */
export function PlanTiles({ segment, isAtOrigin }: { segment: LocalSegment; isAtOrigin: boolean }): ReactElement {
  const loadedQuantity = isAtOrigin ? undefined : segment.keptEventByType.load_end?.quantity;
  const plannedAt = isAtOrigin ? segment.planned_start_at : segment.planned_end_at;
  const plannedDate = toCalendarDate(plannedAt);
  return (
    <Row align="stretch">
      <StatTile
        tone={isAtOrigin ? "violet" : "info"}
        label={isAtOrigin ? "To load" : "To unload"}
        value={formatQuantity(loadedQuantity ?? segment.planned_quantity, segment.quantity_unit)}
        caption={segment.cargo}
      />
      <StatTile
        tone={isAtOrigin && plannedDate > getToday() ? "warning" : "neutral"}
        label={isAtOrigin ? "Planned" : "Due by"}
        value={formatTime(plannedAt)}
        caption={formatRelativeDate(plannedDate)}
      />
    </Row>
  );
}
