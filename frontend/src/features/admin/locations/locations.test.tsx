import { fireEvent, screen } from "@testing-library/react-native";

import { renderApp } from "@/testing/render-app";
import { fillField, pressButton } from "@/testing/user-actions";

import { PLANNED_TRIP, plannedTrips } from "../../../../../dev/in-memory-api/admin";
import { listReceivedRequests } from "../../../../../dev/in-memory-api/server";

describe("a location", () => {
  async function moveLocation() {
    await renderApp("/location/edit/pipe-yard", { login: "admin" });
    await fillField("Coordinates", "4.8, 7.1");
    await pressButton("Save changes");
  }

  test("names its planned trip before it moves", async () => {
    plannedTrips.saveRows(PLANNED_TRIP);

    await moveLocation();

    expect(await screen.findByText("This affects 1 trip")).toBeVisible();
    expect(listReceivedRequests("PATCH", "/locations/pipe-yard")).toEqual([]);
  });

  test("opens from its hub", async () => {
    await renderApp("/hub/north-hub", { login: "admin" });

    await pressButton(/Pipe Yard/);

    expect(await screen.findByText("4.80000° N, 7.08000° E")).toBeVisible();
  });

  test("lists its later trips on request", async () => {
    plannedTrips.saveRows(...["T-1", "T-2", "T-3", "T-4"].map((id) => ({ ...PLANNED_TRIP, id, reference: id })));
    await renderApp("/location/pipe-yard", { login: "admin" });

    await pressButton("and 1 more");

    expect(screen.getByText(/^T-4/)).toBeVisible();
  });

  test("with no planned work moves without a confirmation", async () => {
    await moveLocation();

    expect(await screen.findByText("Changes saved")).toBeVisible();
  });

  test("names its planned trip before it is deactivated", async () => {
    plannedTrips.saveRows(PLANNED_TRIP);
    await renderApp("/location/pipe-yard", { login: "admin" });

    await pressButton("Deactivate location");

    expect(await screen.findByText("This affects 1 trip")).toBeVisible();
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
