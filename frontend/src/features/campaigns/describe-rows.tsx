import type { ChecklistTemplateSummary, InspectedVehicle, Inspector } from "@/api/generated";
import { Avatar, Badge } from "@/components/badge";
import type { ListRowProps } from "@/components/list-row";
import type { Tone } from "@/theme";
import { formatCount, joinDetails } from "@/utils/format-text";
import { VEHICLE_TYPES } from "@/widgets/vehicle-types";

type RowContent = Pick<ListRowProps, "title" | "leading"> & { subtitle: string };

export function describeVehicle(
  vehicle: Pick<InspectedVehicle, "plate" | "type" | "hub_name">,
  tone: Tone = "violet",
): RowContent {
  const { label, icon } = VEHICLE_TYPES[vehicle.type];
  return {
    title: vehicle.plate,
    subtitle: joinDetails(label, vehicle.hub_name),
    leading: <Badge icon={icon} tone={tone} />,
  };
}

export function describeInspector(inspector: Inspector): RowContent {
  return { title: inspector.name, subtitle: inspector.hub_name ?? "", leading: <Avatar name={inspector.name} /> };
}

export function describeTemplate(template: ChecklistTemplateSummary): RowContent {
  return {
    title: template.name,
    subtitle: joinDetails(
      formatCount(template.item_count, "item"),
      template.critical_item_count > 0 && `${template.critical_item_count} critical`,
    ),
    leading: (
      <Badge icon={template.is_routine ? "repeat" : "clipboard"} tone={template.is_active ? "info" : "neutral"} />
    ),
  };
}
