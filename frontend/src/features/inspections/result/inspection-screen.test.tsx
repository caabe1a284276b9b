import { screen } from "@testing-library/react-native";

import { renderApp } from "@/testing/render-app";

import { BRAKES_ITEM } from "../../../../../dev/in-memory-api/checklists";
import { buildDefect, buildInspection, inspections } from "../../../../../dev/in-memory-api/inspections";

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
