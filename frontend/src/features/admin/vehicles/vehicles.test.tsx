import { screen } from "@testing-library/react-native";

import { renderApp } from "@/testing/render-app";
import { fillField, pressButton } from "@/testing/user-actions";

import { PLANNED_TRIP, plannedTrips } from "../../../../../dev/in-memory-api/admin";
import { vehicles } from "../../../../../dev/in-memory-api/company";
import { listReceivedRequests } from "../../../../../dev/in-memory-api/server";

describe("a vehicle with a planned trip", () => {
  async function saveVan(label: string, text: string) {
    plannedTrips.saveRows(PLANNED_TRIP);
    await renderApp("/vehicle/edit/van", { login: "admin" });
    await fillField(label, text);
    await pressButton("Save changes");
  }

  test("names the trip before it loses seats", async () => {
    await saveVan("Seats", "4");

    expect(await screen.findByText("T-2318 · Tomorrow 07:30")).toBeVisible();
    expect(listReceivedRequests("PATCH", "/vehicles/van")).toEqual([]);
  });

  test("loses seats once that is confirmed", async () => {
    await saveVan("Seats", "4");

    await pressButton("Save anyway");
    await screen.findByText("Changes saved");

    expect(vehicles.findRow("van")?.seat_count).toBe(4);
  });

  test("has only its reduced capacity checked", async () => {
    await saveVan("Seats", "0");

    await screen.findByText("This affects 1 trip");

    expect(listReceivedRequests("GET", "/vehicles/van/planned-work").at(-1)?.query).toEqual({ seat_count: "0" });
  });

  test("gains seats without a confirmation", async () => {
    await saveVan("Seats", "20");

    expect(await screen.findByText("Changes saved")).toBeVisible();
  });
});
