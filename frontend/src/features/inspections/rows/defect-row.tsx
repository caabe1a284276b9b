import type { ReactElement } from "react";

import type { Defect } from "@/api/generated";
import type { PillProps } from "@/components/pill";
import { Text } from "@/components/text";
import { formatDateTime } from "@/utils/format-time";

import { CRITICAL_PILL } from "../descriptions";
import { InspectionThumbnail } from "../inspection-thumbnail";
import { FailRow } from "./fail-row";

export function getDefectPill(defect: Defect): PillProps {
  if (!defect.is_open) return { label: "Closed", tone: "accent" };
  return defect.is_critical ? CRITICAL_PILL : { label: "Open", tone: "warning" };
}

interface DefectRowProps {
  defect: Defect;
  isSelected?: boolean;
  onPress: () => void;
}

export function DefectRow({ defect, ...rowProps }: DefectRowProps): ReactElement {
  return (
    <FailRow
      {...rowProps}
      thumbnail={
        <InspectionThumbnail inspectionId={defect.inspection_id} photoId={defect.photo_id} caption={defect.label} />
      }
      label={defect.label}
      remark={defect.remark}
      footnote={
        <>
          <Text variant="control">{defect.vehicle.plate}</Text> · {formatDateTime(defect.opened_at)}
        </>
      }
      pill={getDefectPill(defect)}
    />
  );
}
