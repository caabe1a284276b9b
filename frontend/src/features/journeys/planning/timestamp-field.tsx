import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Field, type FieldProps } from "@/components/field";
import { Row } from "@/components/layout";
import { fromWallClock, toCalendarDate, type CalendarDate } from "@/utils/company-time";
import { formatTime } from "@/utils/format-time";
import { DateField, TimeField } from "@/widgets/date-time-fields";

interface TimestampFieldProps extends FieldProps {
  /** An ISO 8601 timestamp. */
  value: string;
  onChange: (value: string) => void;
  maximumDate?: CalendarDate;
}

/** A date and a time, side by side under one label. */
export function TimestampField({
  label,
  value,
  onChange,
  maximumDate,
  ...fieldProps
}: TimestampFieldProps): ReactElement {
  return (
    <Field label={label} {...fieldProps}>
      <Row gap="sm" isWrapping>
        <View style={styles.date}>
          <DateField
            label={`${label} date`}
            isLabelHidden
            value={toCalendarDate(value)}
            maximumDate={maximumDate}
            onChange={(date) => onChange(fromWallClock(date, formatTime(value)).toISOString())}
          />
        </View>
        <View style={styles.time}>
          <TimeField label={`${label} time`} isLabelHidden value={value} onChange={onChange} />
        </View>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ date: { flexGrow: 1, flexBasis: 184 }, time: { flexGrow: 1, flexBasis: 134 } });
