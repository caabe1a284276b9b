import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Modal, Platform, ScrollView, TextInput } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { Sheet } from "./sheet";

function renderSheet(children = null) {
  const onClose = jest.fn();
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <Sheet title="Request" onClose={onClose}>
        {children}
      </Sheet>
    </SafeAreaInsetsContext>,
  );
  return onClose;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a nested sheet opens a second Modal only on Android", () => {
  renderSheet(<Sheet title="Cancel the request" onClose={jest.fn()} />);

  expect(screen.getByText("Cancel the request")).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === "android" ? 2 : 1);
});

test.each([
  ["closes the sheet while the keyboard is hidden", false, 1],
  ["keeps the sheet open while the keyboard is visible", true, 0],
])("a press on the backdrop %s", (_title, isKeyboardVisible, expectedCloseCount) => {
  const onClose = renderSheet();
  jest.mocked(KeyboardController.isVisible).mockReturnValueOnce(isKeyboardVisible);

  fireEvent.press(screen.getByLabelText("Dismiss"));

  expect(onClose).toHaveBeenCalledTimes(expectedCloseCount);
});

test("a focused field below the shortened sheet scrolls into view", () => {
  renderSheet();
  const measureLayout = (_content, onSuccess) => onSuccess(0, 400, 300, 50);
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValueOnce({ measureLayout });
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, "layout", { nativeEvent: { layout: { height: 200 } } });

  act(() => DeviceEventEmitter.emit("keyboardDidShow", {}));

  expect(scrollView.instance.scrollTo).toHaveBeenCalledWith({ y: 266 });
});
