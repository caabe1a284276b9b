import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTime } from "./render-app";

/** Waits until the button is enabled, presses it, and lets its handler start. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole("button", { name, disabled: false }));
  await advanceTime(50);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}
