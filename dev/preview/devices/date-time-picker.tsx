import { useState, type CSSProperties, type ReactElement } from "react";

import { Button } from "@/components/button";
import { Sheet } from "@/components/sheet";
import type { DateTimePickerProps } from "@/device/device-services";
import { colors, fonts, radius } from "@/theme";
import { fromWallClock, toCalendarDate } from "@/utils/company-time";
import { formatTime } from "@/utils/format-time";

export function BrowserDateTimePicker({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [texts, setTexts] = useState({ date: toCalendarDate(value), time: formatTime(value) });
  const footer = (
    <Button label="Done" isDisabled={!texts[mode]} onPress={() => onConfirm(fromWallClock(texts.date, texts.time))} />
  );
  return (
    <Sheet title={title} onClose={onCancel} footer={footer}>
      <input
        aria-label={mode === "date" ? "Picked date" : "Picked time"}
        type={mode}
        value={texts[mode]}
        min={minimumDate && toCalendarDate(minimumDate)}
        max={maximumDate && toCalendarDate(maximumDate)}
        onChange={(event) => setTexts({ ...texts, [mode]: event.target.value })}
        style={INPUT_STYLE}
      />
    </Sheet>
  );
}

const INPUT_STYLE: CSSProperties = {
  padding: 16,
  border: `1px solid ${colors.inputBorder}`,
  borderRadius: radius.field,
  background: colors.surface,
  color: colors.primary,
  colorScheme: "dark",
  font: `24px ${fonts.bold}`,
};
