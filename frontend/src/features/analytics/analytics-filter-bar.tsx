import { useState, type ReactElement } from "react";

import { Chip, ChipOptions, ChipRow } from "@/components/chip";
import type { DateRange } from "@/utils/company-time";
import { formatDateRange } from "@/utils/format-time";
import { HubPicker, type HubChoice } from "@/widgets/hub-picker";

import { getRecentRange } from "./date-range";

const ALL_HUBS_LABEL = "All hubs";
const PRESET_OPTIONS = [
  { value: 7, label: "7 days" },
  { value: 14, label: "14 days" },
  { value: 30, label: "30 days" },
  { value: 90, label: "90 days" },
  { value: 365, label: "1 year" },
];

export interface AnalyticsFilter {
  hub: HubChoice | null;
  presetDayCount: number;
  /** Overrides `presetDayCount`. */
  customRange: DateRange | null;
}

export const DEFAULT_FILTER: AnalyticsFilter = { hub: null, presetDayCount: 14, customRange: null };

export function getFilterRange(filter: AnalyticsFilter): DateRange {
  return filter.customRange ?? getRecentRange(filter.presetDayCount);
}

interface AnalyticsFilterBarProps {
  filter: AnalyticsFilter;
  onChange: (filter: AnalyticsFilter) => void;
  onEditDates: () => void;
}

export function AnalyticsFilterBar({ filter, onChange, onEditDates }: AnalyticsFilterBarProps): ReactElement {
  const [isPickingHub, setIsPickingHub] = useState(false);
  const { hub, presetDayCount, customRange } = filter;
  return (
    <>
      <ChipRow>
        <Chip
          isMenu
          label={hub?.name ?? ALL_HUBS_LABEL}
          isSelected={hub !== null}
          onPress={() => setIsPickingHub(true)}
        />
        {customRange && <Chip isMenu isSelected label={formatDateRange(customRange)} onPress={onEditDates} />}
        <ChipOptions
          options={PRESET_OPTIONS}
          value={customRange ? null : presetDayCount}
          onChange={(dayCount) => onChange({ hub, presetDayCount: dayCount, customRange: null })}
        />
      </ChipRow>
      {isPickingHub && (
        <HubPicker
          selectedId={hub?.id ?? null}
          noHubLabel={ALL_HUBS_LABEL}
          onSelect={(selectedHub) => onChange({ ...filter, hub: selectedHub })}
          onClose={() => setIsPickingHub(false)}
        />
      )}
    </>
  );
}
