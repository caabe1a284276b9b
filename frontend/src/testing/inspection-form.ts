import { fireEvent, screen, within } from "@testing-library/react-native";

import type { InspectionCreateRequest } from "@/api/generated";

import { listReceivedRequests } from "../../../dev/in-memory-api/server";
import { pressButton } from "./user-actions";

export async function findResultOption(itemLabel: string, name: string) {
  return within(await screen.findByLabelText(itemLabel)).getByRole("radio", { name });
}

export async function answerItem(itemLabel: string, name: string) {
  fireEvent.press(await findResultOption(itemLabel, name));
}

export async function failItem(itemLabel: string) {
  await answerItem(itemLabel, "Fail");
  fireEvent.changeText(screen.getByLabelText(`Remark on ${itemLabel}`), "Worn out.");
  await pressButton("Take a photo");
  await screen.findByRole("button", { name: `View photo: ${itemLabel}` });
}

export async function signAndSubmit(odometerText = "84300") {
  fireEvent.changeText(screen.getByLabelText("Odometer, km"), odometerText);
  fireEvent.changeText(screen.getByLabelText("Signature"), "Grace Obi");
  await pressButton("Sign and submit");
}

export function listSubmittedBodies() {
  return listReceivedRequests("POST", "/inspections").map(({ body }) => body as InspectionCreateRequest);
}
