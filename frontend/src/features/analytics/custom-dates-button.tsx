import { useState, type ReactElement } from "react";

import { IconButton } from "@/components/icon-button";

import type { DateRange } from "./date-range";
import { DateRangeSheet } from "./date-range-sheet";

interface CustomDatesButtonProps {
  range: DateRange;
  onSelect: (range: DateRange) => void;
}

export function CustomDatesButton({ range, onSelect }: CustomDatesButtonProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton icon="calendar-outline" accessibilityLabel="Custom dates" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <DateRangeSheet initialRange={range} onSelect={onSelect} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
