import type { ReactElement } from "react";

import type { InspectionSummary } from "@/api/generated";
import type { PillProps } from "@/components/pill";
import { joinDetails } from "@/utils/format-text";
import { formatDateTime } from "@/utils/format-time";

import { CRITICAL_PILL, describeFailCount } from "../descriptions";
import { StatusRow } from "./status-row";

interface InspectionRowProps {
  inspection: InspectionSummary;
  /** The list belongs to one vehicle, so the row names the inspector instead of the plate. */
  isPlateHidden?: boolean;
  isSelected?: boolean;
  onPress: () => void;
}

function getResultPill({ defect_count, critical_defect_count }: InspectionSummary): PillProps {
  if (critical_defect_count > 0) return CRITICAL_PILL;
  return { label: describeFailCount(defect_count), tone: defect_count > 0 ? "warning" : "accent" };
}

export function InspectionRow({ inspection, isPlateHidden, ...rowProps }: InspectionRowProps): ReactElement {
  const kindLabel = inspection.campaign_title ?? inspection.template_name;
  const detail = isPlateHidden ? inspection.inspector_name : kindLabel;
  const effect = inspection.vehicle_effect === "returned_to_service" && "back in service";
  return (
    <StatusRow
      {...rowProps}
      icon={inspection.campaign_id ? "megaphone" : "clipboard"}
      title={isPlateHidden ? kindLabel : inspection.vehicle.plate}
      subtitle={`${joinDetails(detail, effect)}\n${formatDateTime(inspection.inspected_at)}`}
      pill={getResultPill(inspection)}
    />
  );
}
