import type { ReactElement } from "react";

import { ChipOptions, ChipRow } from "@/components/chip";
import { Column } from "@/components/layout";
import { Section } from "@/components/section";
import { useNow } from "@/hooks/use-now";
import { countDaysBetween, fromWallClock, getToday, toCalendarDate, type CalendarDate } from "@/utils/company-time";
import { formatDate, formatRelativeDate, formatTime } from "@/utils/format-time";
import { TimeField } from "@/widgets/date-time-fields";

import { listBookableDates } from "./pickup-time";

interface PickupTimeFieldProps {
  value: string;
  onChange: (value: string) => void;
  errorMessage: string | undefined;
}

function formatChipLabel(date: CalendarDate): string {
  return countDaysBetween(getToday(), date) <= 1 ? formatRelativeDate(date) : formatDate(date, "ddd D");
}

export function PickupTimeField({ value, onChange, errorMessage }: PickupTimeFieldProps): ReactElement {
  const now = useNow(60_000);
  const selectedDate = toCalendarDate(value);
  const selectedTime = formatTime(value);
  return (
    <Section title="When">
      <Column>
        <ChipRow>
          <ChipOptions
            options={listBookableDates(now).map((date) => ({ value: date, label: formatChipLabel(date) }))}
            value={selectedDate}
            onChange={(date) => onChange(fromWallClock(date, selectedTime).toISOString())}
          />
        </ChipRow>
        <TimeField
          label="Pickup time"
          isLabelHidden
          value={value}
          valueText={`${formatDate(selectedDate)}, ${selectedTime}`}
          onChange={onChange}
          errorMessage={errorMessage}
        />
      </Column>
    </Section>
  );
}
