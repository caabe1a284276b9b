import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTime, renderApp } from "@/testing/render-app";
import { pressButton } from "@/testing/user-actions";

import { BRAKES_ITEM, HORN_ITEM } from "../../../../dev/in-memory-api/checklists";
import {
  buildDefect,
  buildInspection,
  buildOpenDefect,
  buildWorklistVehicle,
  defects,
  inspections,
  worklistVehicles,
} from "../../../../dev/in-memory-api/inspections";
import { listReceivedRequests, setApiFault } from "../../../../dev/in-memory-api/server";

test.each([
  ["taken_out_of_service", /KT 117 VN cannot be used until it passes/],
  ["kept_out_of_service", /Still open: Service brakes\./],
  ["returned_to_service", /KT 117 VN can be assigned to trips and journeys again/],
  ["kept_in_service", /KT 117 VN stays in service/],
] as const)("an inspection states the effect %s", async (effect, expectedText) => {
  inspections.saveRows(buildInspection({ vehicle_effect: effect, open_defects: [buildDefect(BRAKES_ITEM)] }));

  await renderApp("/inspection/inspection-1", { login: "inspector" });

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test("a superseded effect gives the vehicle's present status", async () => {
  inspections.saveRows(buildInspection({ vehicle_effect: "taken_out_of_service", is_effect_superseded: true }));

  await renderApp("/inspection/inspection-1", { login: "hse" });

  expect(await screen.findByText("A later inspection returned KT 117 VN to service.")).toBeVisible();
});

test("the defect list downloads thumbnails, and the full size only for an opened photo", async () => {
  defects.saveRows(buildDefect(HORN_ITEM));
  await renderApp("/defects", { login: "inspector" });

  await pressButton("View photo: Horn");
  await advanceTime(1000);

  const queries = listReceivedRequests("GET", "/inspections/inspection-1/photos/photo-1").map(({ query }) => query);
  expect(queries).toEqual([{ is_thumbnail: "true" }, {}]);
});

test("the photo viewer offers a retry when the full size does not load", async () => {
  defects.saveRows(buildDefect(HORN_ITEM));
  await renderApp("/defects", { login: "inspector" });
  const thumbnail = await screen.findByLabelText("View photo: Horn");
  setApiFault("offline");

  fireEvent.press(thumbnail);

  expect(await screen.findByRole("button", { name: "Retry full size" })).toBeEnabled();
});

test("Closed lists only the closed defects", async () => {
  defects.saveRows(buildDefect(BRAKES_ITEM), buildDefect(HORN_ITEM, { is_open: false }));
  await renderApp("/defects", { login: "inspector" });

  fireEvent.press(await screen.findByRole("radio", { name: "Closed · 1" }));

  expect(await screen.findByText("Horn")).toBeVisible();
  expect(screen.queryByText("Service brakes")).toBeNull();
});

test("a defect links to the inspection that reported it", async () => {
  defects.saveRows(buildDefect(BRAKES_ITEM));
  inspections.saveRows(buildInspection());
  await renderApp("/defects", { login: "hse" });

  await pressButton(/Worn out/);
  await pressButton(/Failed as critical/);

  expect(await screen.findByText("Signed by Grace Obi")).toBeVisible();
});

test("a campaign owner's vehicle page has no inspector action and requests no worklist", async () => {
  await renderApp("/vehicle-history/van", { login: "hse" });

  await screen.findByText("Available");

  expect(screen.queryByText("Inspect this vehicle")).toBeNull();
  expect(listReceivedRequests("GET", "/inspection-worklist/vehicles")).toEqual([]);
});

test("an inspector's vehicle page shows the cached status and defects offline", async () => {
  worklistVehicles.saveRows(
    buildWorklistVehicle({ status: "out_of_service", open_defects: [buildOpenDefect(BRAKES_ITEM)] }),
  );
  const { restartApp } = await renderApp("/vehicle-history/van", { login: "inspector" });
  await screen.findByText("Inspect this vehicle");

  setApiFault("offline");
  await restartApp();

  expect(await screen.findByText("Out of service")).toBeVisible();
  expect(screen.getByText("Service brakes")).toBeVisible();
});
