import { useState, type ReactElement } from "react";

import type { FieldProps } from "@/components/field";
import { SelectField } from "@/components/select-field";
import { useDeviceServices } from "@/device/device-services";
import { fromWallClock, toCalendarDate, type CalendarDate, type Instant } from "@/utils/company-time";
import { formatDate, formatTime } from "@/utils/format-time";

interface DateValueProps {
  value: CalendarDate;
  onChange: (value: CalendarDate) => void;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
}

interface TimeValueProps {
  value: Instant;
  /** Receives the chosen time on the same company date, as an ISO 8601 timestamp. */
  onChange: (value: string) => void;
}

interface ModalProps {
  title: string;
  onClose: () => void;
}

/** Open while it is mounted. */
export function DatePicker({
  title,
  value,
  onChange,
  onClose,
  minimumDate,
  maximumDate,
}: DateValueProps & ModalProps): ReactElement {
  const { DateTimePicker } = useDeviceServices();
  return (
    <DateTimePicker
      title={title}
      mode="date"
      value={fromWallClock(value, "12:00")}
      minimumDate={minimumDate ? fromWallClock(minimumDate, "00:00") : undefined}
      maximumDate={maximumDate ? fromWallClock(maximumDate, "23:59") : undefined}
      onCancel={onClose}
      onConfirm={(date) => {
        onClose();
        onChange(toCalendarDate(date));
      }}
    />
  );
}

/** Open while it is mounted. */
export function TimePicker({ title, value, onChange, onClose }: TimeValueProps & ModalProps): ReactElement {
  const { DateTimePicker } = useDeviceServices();
  return (
    <DateTimePicker
      title={title}
      mode="time"
      value={new Date(value)}
      onCancel={onClose}
      onConfirm={(date) => {
        onClose();
        onChange(fromWallClock(toCalendarDate(value), formatTime(date)).toISOString());
      }}
    />
  );
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateValueProps & FieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        {...fieldProps}
        icon="calendar-outline"
        valueText={formatDate(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          title={fieldProps.label}
          value={value}
          onChange={onChange}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function TimeField({
  value,
  onChange,
  valueText = formatTime(value),
  ...fieldProps
}: TimeValueProps & FieldProps & { valueText?: string }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField {...fieldProps} icon="time-outline" valueText={valueText} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <TimePicker title={fieldProps.label} value={value} onChange={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
