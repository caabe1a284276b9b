import { fireEvent, screen } from "@testing-library/react-native";

import * as segmentedControlModule from "@/components/segmented-control";
import { emitSocketEvent } from "@/testing/fake-socket";
import { answerItem, failItem, findResultOption, listSubmittedBodies, signAndSubmit } from "@/testing/inspection-form";
import { advanceTime, renderApp } from "@/testing/render-app";
import { pressButton } from "@/testing/user-actions";

import { BRAKES_ITEM, buildRoutineTemplate, templates } from "../../../../../dev/in-memory-api/checklists";
import { buildOpenDefect, buildWorklistVehicle, worklistVehicles } from "../../../../../dev/in-memory-api/inspections";

const renderForm = () => renderApp("/inspect/van", { login: "inspector" });

test("an answer on a 200-item checklist renders only its own item again", async () => {
  const items = Array.from({ length: 200 }, (_, index) => ({
    code: `item_${index}`,
    label: `Item ${index}`,
    is_critical: false,
  }));
  templates.saveRows(buildRoutineTemplate(items));
  const renderSpy = jest.spyOn(segmentedControlModule, "SegmentedControl");
  await renderForm();
  const passOption = await findResultOption("Item 199", "Pass");
  renderSpy.mockClear();

  fireEvent.press(passOption);
  await advanceTime(1000);

  expect(screen.getByText("1 / 200")).toBeVisible();
  expect(renderSpy.mock.calls.map(([props]) => props.accessibilityLabel)).toEqual(["Item 199"]);
});

test("the action bar counts the missing answers, remarks and photos", async () => {
  await renderForm();

  await answerItem("Horn", "Fail");

  expect(screen.getByText("1 answer, 1 remark and 1 photo to go")).toBeVisible();
});

test("a fail without a photo blocks submission", async () => {
  await renderForm();
  await answerItem("Service brakes", "Pass");
  await failItem("Horn");
  await pressButton("Remove photo");

  await signAndSubmit();
  await advanceTime(1000);

  expect(screen.getByText("1 photo to go")).toBeVisible();
  expect(listSubmittedBodies()).toEqual([]);
});

test("a blocked submission marks each missing input", async () => {
  await renderForm();
  await answerItem("Horn", "Fail");

  await pressButton("Sign and submit");

  expect(await screen.findByText("Choose Pass, Fail or N/A.")).toBeVisible();
  expect(screen.getByText("Say what is wrong.")).toBeVisible();
  expect(screen.getByText("Enter the reading.")).toBeVisible();
  expect(screen.getByText("Type your name to sign.")).toBeVisible();
});

test("a lower odometer reading is sent after confirmation", async () => {
  await renderForm();
  await answerItem("Service brakes", "Pass");
  await answerItem("Horn", "N/A");
  await signAndSubmit("8430");

  await pressButton("Yes, it is right");
  await screen.findByText("Passed");

  expect(listSubmittedBodies()).toMatchObject([{ odometer_km: 8430 }]);
});

test("a draft survives a restart with its remark and photo", async () => {
  const { restartApp } = await renderForm();
  await failItem("Horn");

  await restartApp();

  expect(await screen.findByDisplayValue("Worn out.")).toBeVisible();
  expect(screen.getByRole("button", { name: "View photo: Horn" })).toBeVisible();
});

test("a photo taken while the app was killed is attached to its item", async () => {
  const { restartApp, deviceServices } = await renderForm();
  deviceServices.photos.capturePhoto.mockReturnValue(new Promise(() => undefined));
  deviceServices.photos.recoverInterruptedCapture.mockResolvedValue("photos/recovered.jpg");
  await answerItem("Horn", "Fail");
  await pressButton("Take a photo");

  await restartApp();

  expect(await screen.findByRole("button", { name: "View photo: Horn" })).toBeVisible();
});

test("discarding a draft deletes its answers and photos", async () => {
  const { restartApp, deviceServices } = await renderForm();
  await failItem("Horn");

  await pressButton("Discard draft");
  await pressButton("Discard");
  await screen.findByText("Draft discarded");
  await restartApp();

  expect(await screen.findByText("0 / 2")).toBeVisible();
  expect(deviceServices.photos.deletePhoto).toHaveBeenCalledWith("photos/1.jpg");
});

test("a visit to the vehicle's history leaves the form as it was", async () => {
  await renderForm();
  await pressButton("Sign and submit");

  await pressButton("Vehicle history");
  await pressButton("Back");

  expect(await screen.findByText("Type your name to sign.")).toBeVisible();
});

test("an answer given on a second copy of the form appears on the first", async () => {
  await renderForm();
  await pressButton("Vehicle history");
  await pressButton("Inspect this vehicle");
  await answerItem("Horn", "Pass");

  await pressButton("Back");
  await pressButton("Back");

  expect(await screen.findByText("1 / 2")).toBeVisible();
});

test("a defect that is reported while the form is open clears the earlier pass of its item", async () => {
  await renderForm();
  await answerItem("Service brakes", "Pass");

  worklistVehicles.saveRows(buildWorklistVehicle({ open_defects: [buildOpenDefect(BRAKES_ITEM)] }));
  await emitSocketEvent({ type: "changed", topics: ["inspections"] });

  expect(await screen.findByText("Open critical defect")).toBeVisible();
  expect(await findResultOption("Service brakes", "Pass")).not.toBeChecked();
});
