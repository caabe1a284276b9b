import type { Inspection } from "@/api/generated";
import { formatCount } from "@/utils/format-text";

import { formatLabels } from "../descriptions";
import type { Outcome } from "./outcome-card";

function describeOriginalEffect({ vehicle, vehicle_effect, defect_count, open_defects }: Inspection): Outcome {
  const { plate } = vehicle;
  switch (vehicle_effect) {
    case "taken_out_of_service":
      return {
        icon: "ban",
        tone: "danger",
        title: "Taken out of service",
        message: `${plate} cannot be used until it passes a new inspection. Planners are asked to reassign its trips and journeys.`,
      };
    case "kept_out_of_service":
      return {
        icon: "ban",
        tone: "danger",
        title: "Kept out of service",
        message: `${plate} returns when an inspection has no fail and passes every critical defect. Still open: ${formatLabels(open_defects)}.`,
      };
    case "returned_to_service":
      return {
        icon: "shield-checkmark",
        tone: "accent",
        title: "Back in service",
        message: `${plate} can be assigned to trips and journeys again.`,
      };
    case "kept_in_service":
      if (defect_count === 0) {
        return {
          icon: "shield-checkmark",
          tone: "accent",
          title: "Passed",
          message: `Nothing failed. ${plate} stays in service.`,
        };
      }
      return {
        icon: "construct",
        tone: "warning",
        title: `${formatCount(defect_count, "defect")} found`,
        message: `Nothing critical failed, so ${plate} stays in service.`,
      };
  }
}

export function describeVehicleEffect(inspection: Inspection): Outcome {
  const outcome = describeOriginalEffect(inspection);
  if (!inspection.is_effect_superseded) return outcome;
  const { plate, is_out_of_service } = inspection.vehicle;
  const message = is_out_of_service
    ? `A later inspection took ${plate} out of service, so it cannot be used now.`
    : `A later inspection returned ${plate} to service.`;
  return { icon: "time", tone: "neutral", title: outcome.title, message };
}
