import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";

import { Button } from "@/components/button";
import { Sheet } from "@/components/sheet";
import { Text } from "@/components/text";
import type { CalendarDate, DateRange } from "@/utils/company-time";
import { formatDate } from "@/utils/format-time";
import { DateField } from "@/widgets/date-time-fields";

import { dateRangeSchema } from "./date-range";

interface DateRangeSheetProps {
  initialRange: DateRange;
  onSelect: (range: DateRange) => void;
  onClose: () => void;
}

export function DateRangeSheet({ initialRange, onSelect, onClose }: DateRangeSheetProps): ReactElement {
  const form = useForm({ resolver: zodResolver(dateRangeSchema), defaultValues: initialRange });
  const [startDate, endDate] = useWatch({ control: form.control, name: ["start_date", "end_date"] });
  const { errors } = form.formState;

  function renderDateField(name: keyof DateRange, label: string, value: CalendarDate): ReactElement {
    return (
      <DateField
        label={label}
        hint={formatDate(value, "YYYY")}
        value={value}
        errorMessage={errors[name]?.message}
        onChange={(date) => {
          form.setValue(name, date);
          form.clearErrors();
        }}
      />
    );
  }

  const submitRange = form.handleSubmit((range) => {
    onSelect(range);
    onClose();
  });

  return (
    <Sheet title="Custom dates" onClose={onClose} footer={<Button label="Show figures" onPress={submitRange} />}>
      <Text color="secondary">Up to two years. The figures are compared with the same number of days before.</Text>
      {renderDateField("start_date", "From", startDate)}
      {renderDateField("end_date", "To", endDate)}
    </Sheet>
  );
}
