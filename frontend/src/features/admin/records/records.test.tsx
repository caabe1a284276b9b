import { fireEvent, screen } from "@testing-library/react-native";
import { delay, http } from "msw";

import { advanceTime, renderApp } from "@/testing/render-app";
import { fillField } from "@/testing/user-actions";

import { buildSetupSummary, PLANNED_TRIP, plannedTrips } from "../../../../../dev/in-memory-api/admin";
import { hubs, NORTH_HUB, vehicles } from "../../../../../dev/in-memory-api/company";
import { buildApiUrl, replyWithError, replyWithPage, replyWithRow } from "../../../../../dev/in-memory-api/replies";
import { inMemoryApi, listReceivedRequests, setApiFault } from "../../../../../dev/in-memory-api/server";

async function pressText(text: string) {
  fireEvent.press(await screen.findByText(text));
}

function serveSetupSummary(overrides: Parameters<typeof buildSetupSummary>[0]) {
  inMemoryApi.use(http.get(buildApiUrl("/setup/summary"), () => replyWithRow(buildSetupSummary(overrides))));
}

describe("a list", () => {
  test("sends its search and filter together", async () => {
    await renderApp("/users", { login: "admin" });

    await pressText("Drivers");
    await fillField("Name, email or number", " sam ");
    await advanceTime(500);
    await screen.findByText("Samuel Adeyemi");

    expect(listReceivedRequests("GET", "/users").at(-1)?.query).toEqual({ role: "driver", search: "sam" });
  });

  test("shows a new record", async () => {
    await renderApp("/hubs", { login: "admin" });
    fireEvent.press(await screen.findByLabelText("New hub"));

    await fillField("Name", "South Hub");
    await pressText("Add hub");

    expect(await screen.findByText("South Hub")).toBeVisible();
  });
});

describe("a new company", () => {
  test("is led from the home tab to its first hub", async () => {
    serveSetupSummary({ hub_count: 0 });
    await renderApp("/", { login: "admin" });

    await pressText("Add a hub");

    expect(await screen.findByText("New hub")).toBeVisible();
  });

  test("is asked for a hub before its first vehicle", async () => {
    serveSetupSummary({ hub_count: 0 });
    inMemoryApi.use(http.get(buildApiUrl("/vehicles"), () => replyWithPage([])));

    await renderApp("/vehicles", { login: "admin" });

    expect(await screen.findByText(/add a hub first/)).toBeVisible();
  });

  test("is asked for a second location", async () => {
    serveSetupSummary({ location_count: 1, vehicle_count: 0 });

    await renderApp("/hubs", { login: "admin" });

    expect(await screen.findByText("Next: add locations")).toBeVisible();
  });
});

describe("an editor", () => {
  test("sends only the changed fields", async () => {
    await renderApp("/vehicle/edit/van", { login: "admin" });

    await fillField("Seats", "8");
    await pressText("Save changes");
    await screen.findByText("Changes saved");

    expect(listReceivedRequests("PATCH", "/vehicles/van")[0]?.body).toEqual({ seat_count: 8 });
  });

  test("shows the server's refusal and keeps the value", async () => {
    const message = "Another hub has this name.";
    inMemoryApi.use(
      http.post(buildApiUrl("/hubs"), () => replyWithError(422, "duplicate_name", message, { name: [message] })),
    );
    await renderApp("/hub/new", { login: "admin" });

    await fillField("Name", "North Hub");
    await pressText("Add hub");

    expect(await screen.findByText(message)).toBeVisible();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("North Hub");
  });

  test("repeats a timed-out create with the same id and values", async () => {
    let firstBody: unknown;
    async function stallReply({ request }: { request: Request }) {
      firstBody = await request.json();
      await delay("infinite");
    }
    inMemoryApi.use(http.post(buildApiUrl("/hubs"), stallReply, { once: true }));
    await renderApp("/hub/new", { login: "admin" });
    await fillField("Name", "South Hub");
    await pressText("Add hub");
    await screen.findByText(/took too long/, {}, { timeout: 20_000, interval: 1000 });

    await pressText("Add hub");
    await screen.findByText("Hub added");

    expect(firstBody).toEqual({ id: expect.any(String), name: "South Hub" });
    expect(listReceivedRequests("POST", "/hubs")[0]?.body).toEqual(firstBody);
  });

  test("asks before it discards an edit", async () => {
    await renderApp("/hubs", { login: "admin" });
    fireEvent.press(await screen.findByLabelText("New hub"));
    await fillField("Name", "South Hub");

    fireEvent.press(await screen.findByLabelText("Back"));

    expect(await screen.findByText("Discard your changes?")).toBeVisible();
  });
});

describe("a vehicle with a planned trip", () => {
  async function saveVan(label: string, text: string) {
    plannedTrips.saveRows(PLANNED_TRIP);
    await renderApp("/vehicle/edit/van", { login: "admin" });
    await fillField(label, text);
    await pressText("Save changes");
  }

  test("names the trip before it loses seats", async () => {
    await saveVan("Seats", "4");

    expect(await screen.findByText("T-2318 · Tomorrow 07:30")).toBeVisible();
    expect(listReceivedRequests("PATCH", "/vehicles/van")).toEqual([]);
  });

  test("loses seats once that is confirmed", async () => {
    await saveVan("Seats", "4");

    await pressText("Save anyway");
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

describe("a location", () => {
  async function moveLocation() {
    await renderApp("/location/edit/pipe-yard", { login: "admin" });
    await fillField("Coordinates", "4.8, 7.1");
    await pressText("Save changes");
  }

  test("names its planned trip before it moves", async () => {
    plannedTrips.saveRows(PLANNED_TRIP);

    await moveLocation();

    expect(await screen.findByText("This affects 1 trip")).toBeVisible();
    expect(listReceivedRequests("PATCH", "/locations/pipe-yard")).toEqual([]);
  });

  test("lists its later trips on request", async () => {
    plannedTrips.saveRows(...["T-1", "T-2", "T-3", "T-4"].map((id) => ({ ...PLANNED_TRIP, id, reference: id })));
    await renderApp("/location/pipe-yard", { login: "admin" });

    await pressText("and 1 more");

    expect(screen.getByText(/^T-4/)).toBeVisible();
  });

  test("with no planned work moves without a confirmation", async () => {
    await moveLocation();

    expect(await screen.findByText("Changes saved")).toBeVisible();
  });

  test("names its planned trip before it is deactivated", async () => {
    plannedTrips.saveRows(PLANNED_TRIP);
    await renderApp("/location/pipe-yard", { login: "admin" });

    await pressText("Deactivate location");

    expect(await screen.findByText("This affects 1 trip")).toBeVisible();
  });
});

describe("deactivation", () => {
  test("names work that was planned after the screen opened", async () => {
    await renderApp("/vehicle/van", { login: "admin" });
    await screen.findByText("Deactivate vehicle");
    await advanceTime(500);
    plannedTrips.saveRows(PLANNED_TRIP);

    await pressText("Deactivate vehicle");

    expect(await screen.findByText("This affects 1 trip")).toBeVisible();
  });

  test("is not offered while the planned work cannot be checked", async () => {
    await renderApp("/vehicle/van", { login: "admin" });
    await screen.findByText("Deactivate vehicle");
    await advanceTime(500);
    setApiFault("offline");

    await pressText("Deactivate vehicle");

    expect(await screen.findByText(/cannot be reached/)).toBeVisible();
    expect(screen.queryByText("Deactivate")).toBeNull();
  });

  test("can be undone", async () => {
    hubs.saveRows({ ...NORTH_HUB, is_active: false });
    await renderApp("/hub/north-hub", { login: "admin" });

    await pressText("Reactivate hub");

    expect(await screen.findByText("Deactivate hub")).toBeVisible();
  });
});

describe("the map preview", () => {
  async function pasteCoordinates() {
    await renderApp("/location/new", { login: "admin" });
    await fillField("Coordinates", "-33.9, 18.42");
    return screen.findByTestId("map");
  }

  test("marks pasted coordinates", async () => {
    const map = await pasteCoordinates();

    expect(map.props.stops).toMatchObject([{ coordinate: { latitude: -33.9, longitude: 18.42 } }]);
  });

  test("falls back to text", async () => {
    const map = await pasteCoordinates();

    fireEvent(map, "loadFailure");

    expect(screen.getByText("33.90000° S, 18.42000° E")).toBeVisible();
  });
});
