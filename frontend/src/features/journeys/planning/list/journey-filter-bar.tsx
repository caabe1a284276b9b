import { useState, type ReactElement } from "react";

import type { JourneyCounts } from "@/api/generated";
import { Button } from "@/components/button";
import { ChipOptions, ChipRow } from "@/components/chip";
import { IconButton } from "@/components/icon-button";
import { Column, Row } from "@/components/layout";
import { SearchField } from "@/components/text-field";
import { getToday, type CalendarDate } from "@/utils/company-time";
import { formatNumber, joinDetails } from "@/utils/format-text";
import { formatDate } from "@/utils/format-time";
import { DatePicker } from "@/widgets/date-time-fields";

import { JOURNEY_FILTERS, type JourneyFilter } from "./journey-filters";

export interface JourneyCriteria {
  filter: JourneyFilter;
  searchText: string;
  date?: CalendarDate;
}

interface JourneyFilterBarProps {
  criteria: JourneyCriteria;
  counts: JourneyCounts | undefined;
  onChange: (criteria: JourneyCriteria) => void;
}

export function JourneyFilterBar({ criteria, counts, onChange }: JourneyFilterBarProps): ReactElement {
  const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);
  const dateLabel = criteria.date && formatDate(criteria.date, "D MMM");
  const filterOptions = JOURNEY_FILTERS.map((filter) => {
    const count = (counts && filter.getCount?.(counts)) ?? 0;
    return { value: filter, label: joinDetails(filter.label, count > 0 && formatNumber(count)) };
  });

  return (
    <>
      <Row gap="sm">
        <Column isFlexible>
          <SearchField
            placeholder="Search journeys"
            value={criteria.searchText}
            onChange={(searchText) => onChange({ ...criteria, searchText })}
          />
        </Column>
        {dateLabel ? (
          <Button
            label={dateLabel}
            accessibilityLabel={`Clear the date, ${dateLabel}`}
            icon="close"
            variant="secondary"
            isCompact
            onPress={() => onChange({ ...criteria, date: undefined })}
          />
        ) : (
          <IconButton
            icon="calendar-outline"
            accessibilityLabel="Filter by date"
            onPress={() => setIsDatePickerOpen(true)}
          />
        )}
      </Row>
      <ChipRow>
        <ChipOptions
          options={filterOptions}
          value={criteria.filter}
          onChange={(filter) => onChange({ ...criteria, filter })}
        />
      </ChipRow>
      {isDatePickerOpen && (
        <DatePicker
          title="Journeys on"
          value={getToday()}
          onChange={(date) => onChange({ ...criteria, date })}
          onClose={() => setIsDatePickerOpen(false)}
        />
      )}
    </>
  );
}
