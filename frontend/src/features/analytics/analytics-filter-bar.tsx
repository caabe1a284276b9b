import { useState, type ReactElement } from "react";

import { Chip, ChipOptions, ChipRow } from "@/components/chip";
import { HubPicker, type HubChoice } from "@/widgets/hub-picker";

import { formatDateRange, getRecentRange, type DateRange } from "./date-range";
import { DateRangeSheet } from "./date-range-sheet";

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
}

export function AnalyticsFilterBar({ filter, onChange }: AnalyticsFilterBarProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<"hub" | "dates" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { hub, presetDayCount, customRange } = filter;
  return (
    <>
      <ChipRow>
        <Chip
          isMenu
          label={hub?.name ?? ALL_HUBS_LABEL}
          isSelected={hub !== null}
          onPress={() => setOpenSheet("hub")}
        />
        {customRange && (
          <Chip isMenu isSelected label={formatDateRange(customRange)} onPress={() => setOpenSheet("dates")} />
        )}
        <ChipOptions
          options={PRESET_OPTIONS}
          value={customRange ? null : presetDayCount}
          onChange={(dayCount) => onChange({ hub, presetDayCount: dayCount, customRange: null })}
        />
      </ChipRow>
      {openSheet === "hub" && (
        <HubPicker
          selectedId={hub?.id ?? null}
          noHubLabel={ALL_HUBS_LABEL}
          onSelect={(selectedHub) => onChange({ ...filter, hub: selectedHub })}
          onClose={closeSheet}
        />
      )}
      {openSheet === "dates" && (
        <DateRangeSheet
          initialRange={getFilterRange(filter)}
          onSelect={(range) => onChange({ ...filter, customRange: range })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
