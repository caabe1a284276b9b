import SystemPicker from "@react-native-community/datetimepicker";
import { useState, type ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";

import { Button } from "@/components/button";
import { Sheet } from "@/components/sheet";
import { colors } from "@/theme";
import { getCompanyTimeZone } from "@/utils/company-time";

import type { DateTimePickerProps } from "../device-services";

function AndroidPicker(props: DateTimePickerProps): ReactElement {
  // The dialog resets to `value` whenever a prop changes, so it keeps the props that it opened with.
  const [{ mode, value, minimumDate, maximumDate, onConfirm, onCancel }] = useState(props);
  const [handleValueChange] = useState(() => (_event: unknown, date: Date) => onConfirm(date));
  return (
    <SystemPicker
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      timeZoneName={getCompanyTimeZone()}
      is24Hour
      onValueChange={handleValueChange}
      onDismiss={onCancel}
    />
  );
}

function IosPicker({ title, value, onConfirm, onCancel, ...pickerProps }: DateTimePickerProps): ReactElement {
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <Sheet title={title} onClose={onCancel} footer={<Button label="Done" onPress={() => onConfirm(selectedDate)} />}>
      <SystemPicker
        {...pickerProps}
        value={selectedDate}
        display={pickerProps.mode === "date" ? "inline" : "spinner"}
        timeZoneName={getCompanyTimeZone()}
        locale="en-GB"
        themeVariant="dark"
        accentColor={colors.accent}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
    </Sheet>
  );
}

export const NativeDateTimePicker = Platform.OS === "android" ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({ picker: { alignSelf: "center" } });
