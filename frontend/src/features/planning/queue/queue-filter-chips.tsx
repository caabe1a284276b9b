import { useState, type ReactElement } from "react";

import type { QueueSummary } from "@/api/generated";
import { RowGroup } from "@/components/card";
import { Chip, ChipRow } from "@/components/chip";
import { ListRow, SelectionMark } from "@/components/list-row";
import { Sheet } from "@/components/sheet";
import { Text } from "@/components/text";
import { getNow } from "@/utils/clock";
import { getToday } from "@/utils/company-time";
import { formatCount } from "@/utils/format-text";

import { formatQueueDate, formatTimeWindow, isSameTimeWindow, listTimeWindows, type QueueFilter } from "./queue-filter";

interface QueueFilterChipsProps {
  filter: QueueFilter;
  summary: QueueSummary | undefined;
  onChange: (filter: QueueFilter) => void;
}

/** Lists today and every date that has requests, with their counts. */
function DateSheet({
  filter,
  summary,
  onChange,
  onClose,
}: QueueFilterChipsProps & { onClose: () => void }): ReactElement {
  const requestCountByDate = new Map(summary?.days.map((day) => [day.date, day.request_count]));
  const today = getToday();
  // Requests of an earlier date are overdue, so they are listed under every date.
  const dates = [today, ...[...requestCountByDate.keys()].filter((date) => date > today)];

  const renderOption = (date: QueueFilter["date"], requestCount = 0): ReactElement => (
    <ListRow
      key={date}
      title={formatQueueDate(date)}
      selection={{ role: "radio", isSelected: date === filter.date }}
      leading={<SelectionMark isSelected={date === filter.date} />}
      trailing={summary && <Text color="secondary">{formatCount(requestCount, "request")}</Text>}
      onPress={() => {
        onChange({ ...filter, date });
        onClose();
      }}
    />
  );

  return (
    <Sheet title="Days with requests" onClose={onClose}>
      <RowGroup>
        {dates.map((date) => renderOption(date, requestCountByDate.get(date)))}
        {renderOption(undefined, summary?.waiting_count)}
      </RowGroup>
    </Sheet>
  );
}

export function QueueFilterChips({ filter, summary, onChange }: QueueFilterChipsProps): ReactElement {
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  return (
    <>
      <ChipRow>
        <Chip
          isMenu
          icon="calendar-outline"
          label={formatQueueDate(filter.date)}
          onPress={() => setIsDateSheetOpen(true)}
        />
        {listTimeWindows(filter, getNow()).map((timeWindow) => (
          <Chip
            key={formatTimeWindow(timeWindow)}
            label={formatTimeWindow(timeWindow)}
            isSelected={isSameTimeWindow(timeWindow, filter)}
            onPress={() => onChange({ ...filter, ...timeWindow })}
          />
        ))}
      </ChipRow>
      {isDateSheetOpen && (
        <DateSheet filter={filter} summary={summary} onChange={onChange} onClose={() => setIsDateSheetOpen(false)} />
      )}
    </>
  );
}
