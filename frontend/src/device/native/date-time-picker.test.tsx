import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { setCompanyTimeZone } from "@/utils/company-time";

import { NativeDateTimePicker } from "./date-time-picker";

jest.mock("@react-native-community/datetimepicker", () => {
  const { View } = jest.requireActual("react-native");
  return function SystemPicker(props) {
    return <View testID="system-picker" {...props} />;
  };
});

async function renderPicker(onConfirm = jest.fn()) {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <NativeDateTimePicker title="Pickup" mode="time" value={new Date(0)} onConfirm={onConfirm} onCancel={jest.fn()} />
    </SafeAreaInsetsContext>,
  );
  return screen.findByTestId("system-picker");
}

test("the picker shows the company's time zone", async () => {
  setCompanyTimeZone("Asia/Kolkata");

  expect(await renderPicker()).toHaveProp("timeZoneName", "Asia/Kolkata");
});

test("the chosen value is confirmed once", async () => {
  const onConfirm = jest.fn();
  const chosenDate = new Date("2027-01-09T06:30:00Z");

  fireEvent(await renderPicker(onConfirm), "valueChange", {}, chosenDate);
  // Android's dialog has its own OK button.
  if (Platform.OS === "ios") fireEvent.press(screen.getByRole("button", { name: "Done" }));

  expect(onConfirm.mock.calls).toEqual([[chosenDate]]);
});
