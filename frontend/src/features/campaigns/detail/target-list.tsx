import { router } from "expo-router";
import type { ReactElement } from "react";

import type { Campaign, CampaignTarget } from "@/api/generated";
import { Column } from "@/components/layout";
import { ListRow } from "@/components/list-row";
import { buildCell, buildSection, type ListCell } from "@/components/list-sections";
import { Pill, type PillProps } from "@/components/pill";
import type { QueryState } from "@/components/query-state";
import { QueryPlaceholder } from "@/components/query-view";
import { SegmentedControl } from "@/components/segmented-control";
import { NO_MATCH_STATE, StateMessage, type StateMessageProps } from "@/components/state-message";
import { Text } from "@/components/text";
import { SearchField } from "@/components/text-field";
import { formatCount, formatNumber } from "@/utils/format-text";

import { describeVehicle } from "../describe-rows";

const MIN_SEARCHABLE_TARGET_COUNT = 30;

export interface TargetFilter {
  isInspected: boolean;
  search: string;
}

interface TargetFilterControlsProps {
  campaign: Campaign;
  filter: TargetFilter;
  onChange: (filter: TargetFilter) => void;
}

export function TargetFilterControls({ campaign, filter, onChange }: TargetFilterControlsProps): ReactElement {
  const remainingLabel = campaign.status === "ended" ? "Missed" : "Remaining";
  return (
    <Column>
      <SegmentedControl
        accessibilityLabel="Vehicles"
        options={[
          {
            value: false,
            label: `${remainingLabel} · ${formatNumber(campaign.target_count - campaign.inspected_count)}`,
          },
          { value: true, label: `Inspected · ${formatNumber(campaign.inspected_count)}` },
        ]}
        value={filter.isInspected}
        onChange={(isInspected) => onChange({ ...filter, isInspected })}
      />
      {campaign.target_count >= MIN_SEARCHABLE_TARGET_COUNT && (
        <SearchField
          placeholder="Search by plate"
          value={filter.search}
          onChange={(search) => onChange({ ...filter, search })}
        />
      )}
    </Column>
  );
}

function getResultPill(defectCount: number): PillProps {
  return defectCount === 0
    ? { label: "Passed", tone: "accent" }
    : { label: formatCount(defectCount, "defect"), tone: "warning" };
}

function TargetRow({ target }: { target: CampaignTarget }): ReactElement {
  const { vehicle, inspection_id, defect_count } = target;
  const content = describeVehicle(vehicle, vehicle.is_out_of_service ? "danger" : "violet");
  return (
    <ListRow
      {...content}
      subtitle={
        <>
          <Text variant="caption">{vehicle.is_active ? content.subtitle : "No longer in the fleet"}</Text>
          {vehicle.is_out_of_service && (
            <Text variant="caption" color="danger">
              Out of service
            </Text>
          )}
        </>
      }
      trailing={defect_count !== null && <Pill {...getResultPill(defect_count)} />}
      onPress={() => router.push(inspection_id ? `/inspection/${inspection_id}` : `/vehicle-history/${vehicle.id}`)}
    />
  );
}

function getEmptyState({ isInspected, search }: TargetFilter): StateMessageProps {
  if (search) return NO_MATCH_STATE;
  if (isInspected) {
    return {
      icon: "clipboard-outline",
      tone: "neutral",
      title: "No inspections yet",
      message: "A vehicle appears here once its inspection is submitted.",
    };
  }
  return { icon: "checkmark-done", title: "Every vehicle is inspected", message: "See the results under Inspected." };
}

export function buildTargetCells(
  query: QueryState<CampaignTarget[]>,
  filter: TargetFilter,
  title?: string,
): ListCell[] {
  const targets = query.currentData;
  if (!targets) return [buildCell("placeholder", <QueryPlaceholder query={query} subject="the vehicles" />)];
  if (targets.length === 0) return [buildCell("empty", <StateMessage {...getEmptyState(filter)} />)];
  return buildSection({
    title,
    rows: targets.map((target) => ({ id: target.vehicle.id, target })),
    renderRow: ({ target }) => <TargetRow target={target} />,
  });
}
