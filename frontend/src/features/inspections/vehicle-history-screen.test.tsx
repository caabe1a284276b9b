import { screen } from "@testing-library/react-native";

import { renderApp } from "@/testing/render-app";

import { BRAKES_ITEM } from "../../../../dev/in-memory-api/checklists";
import { buildOpenDefect, buildWorklistVehicle, worklistVehicles } from "../../../../dev/in-memory-api/inspections";
import { listReceivedRequests, setApiFault } from "../../../../dev/in-memory-api/server";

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
