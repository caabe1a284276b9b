import { fireEvent, screen } from "@testing-library/react-native";
import { delay, http } from "msw";

import { advanceTime, renderApp } from "@/testing/render-app";
import { fillField, pressButton } from "@/testing/user-actions";

import { PLANNED_TRIP, plannedTrips } from "../../../../../dev/in-memory-api/admin";
import { hubs, NORTH_HUB } from "../../../../../dev/in-memory-api/company";
import { buildApiUrl, replyWithError } from "../../../../../dev/in-memory-api/replies";
import { inMemoryApi, listReceivedRequests, setApiFault } from "../../../../../dev/in-memory-api/server";

describe("a list", () => {
  test("sends its search and filter together", async () => {
    await renderApp("/users", { login: "admin" });

    fireEvent.press(await screen.findByText("Drivers"));
    await fillField("Name, email or number", " sam ");
    await advanceTime(500);
    await screen.findByText("Samuel Adeyemi");

    expect(listReceivedRequests("GET", "/users").at(-1)?.query).toEqual({ role: "driver", search: "sam" });
  });

  test("shows a new record", async () => {
    await renderApp("/hubs", { login: "admin" });
    fireEvent.press(await screen.findByLabelText("New hub"));

    await fillField("Name", "South Hub");
    await pressButton("Add hub");

    expect(await screen.findByText("South Hub")).toBeVisible();
  });
});

describe("an editor", () => {
  test("sends only the changed fields", async () => {
    await renderApp("/vehicle/edit/van", { login: "admin" });

    await fillField("Seats", "8");
    await pressButton("Save changes");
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
    await pressButton("Add hub");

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
    await pressButton("Add hub");
    await screen.findByText(/took too long/, {}, { timeout: 20_000, interval: 1000 });

    await pressButton("Add hub");
    await screen.findByText("Hub added");

    expect(firstBody).toEqual({ id: expect.any(String), name: "South Hub" });
    expect(listReceivedRequests("POST", "/hubs")[0]?.body).toEqual(firstBody);
  });

  test("updates the record when a create conflicts with its own earlier attempt", async () => {
    async function replyWithConflict({ request }: { request: Request }) {
      hubs.saveRows({ ...NORTH_HUB, id: (await request.json()).id, name: "Sooth Hub" });
      return replyWithError(409, "id_conflict", "This was already saved with other values.");
    }
    inMemoryApi.use(http.post(buildApiUrl("/hubs"), replyWithConflict));
    await renderApp("/hub/new", { login: "admin" });
    await fillField("Name", "South Hub");

    await pressButton("Add hub");

    await screen.findByText("Hub added");
    expect(hubs.listRows().map((hub) => hub.name)).toEqual(["North Hub", "South Hub"]);
  });

  test("asks before it discards an edit", async () => {
    await renderApp("/hubs", { login: "admin" });
    fireEvent.press(await screen.findByLabelText("New hub"));
    await fillField("Name", "South Hub");

    fireEvent.press(await screen.findByLabelText("Back"));

    expect(await screen.findByText("Discard your changes?")).toBeVisible();
  });
});

describe("deactivation", () => {
  test("names work that was planned after the screen opened", async () => {
    await renderApp("/vehicle/van", { login: "admin" });
    await screen.findByText("Deactivate vehicle");
    await advanceTime(500);
    plannedTrips.saveRows(PLANNED_TRIP);

    await pressButton("Deactivate vehicle");

    expect(await screen.findByText("This affects 1 trip")).toBeVisible();
  });

  test("is not offered while the planned work cannot be checked", async () => {
    await renderApp("/vehicle/van", { login: "admin" });
    await screen.findByText("Deactivate vehicle");
    await advanceTime(500);
    setApiFault("offline");

    await pressButton("Deactivate vehicle");

    expect(await screen.findByText(/cannot be reached/)).toBeVisible();
    expect(screen.queryByText("Deactivate")).toBeNull();
  });

  test("shows its timeout although the user tried to dismiss the sheet", async () => {
    await renderApp("/hub/north-hub", { login: "admin" });
    await pressButton("Deactivate hub");
    setApiFault("timeout");
    await pressButton("Deactivate");

    fireEvent.press(screen.getByLabelText("Dismiss"));
    await advanceTime(15_000);

    expect(await screen.findByRole("alert")).toHaveTextContent(/took too long/);
  });

  test("can be undone", async () => {
    hubs.saveRows({ ...NORTH_HUB, is_active: false });
    await renderApp("/hub/north-hub", { login: "admin" });

    await pressButton("Reactivate hub");

    expect(await screen.findByText("Deactivate hub")).toBeVisible();
  });
});
