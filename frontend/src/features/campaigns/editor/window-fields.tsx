import type { ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Row } from "@/components/layout";
import { addDays, countDaysBetween, type CalendarDate } from "@/utils/company-time";
import { DateField } from "@/widgets/date-time-fields";

import type { CampaignValues } from "../campaign-values";

export function WindowFields({ control }: { control: Control<CampaignValues> }): ReactElement {
  const startDate = useController({ control, name: "start_date", rules: { deps: "end_date" } });
  const endDate = useController({ control, name: "end_date" });

  /** A start date after the end date moves the whole window. */
  function changeStartDate(date: CalendarDate): void {
    const dayOffset = Math.max(countDaysBetween(startDate.field.value, endDate.field.value), 0);
    if (date > endDate.field.value) endDate.field.onChange(addDays(date, dayOffset));
    startDate.field.onChange(date);
  }

  return (
    <Row gap="sm" align="flex-start" isWrapping>
      <View style={styles.field}>
        <DateField
          label="First day"
          value={startDate.field.value}
          onChange={changeStartDate}
          errorMessage={startDate.fieldState.error?.message}
        />
      </View>
      <View style={styles.field}>
        <DateField
          label="Last day"
          value={endDate.field.value}
          onChange={endDate.field.onChange}
          errorMessage={endDate.fieldState.error?.message}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: 172 } });
