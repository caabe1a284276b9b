import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { http, HttpResponse } from "msw";

import { renderApp } from "@/testing/render-app";

import { buildUser, PLANNED_TRIP, plannedTrips, users } from "../../../../../dev/in-memory-api/admin";
import { buildApiUrl } from "../../../../../dev/in-memory-api/replies";
import { inMemoryApi, listReceivedRequests } from "../../../../../dev/in-memory-api/server";

async function toggleRoles(...labels: string[]) {
  fireEvent.press(await screen.findByLabelText(/^Roles:/));
  for (const label of labels) fireEvent.press(await screen.findByRole("checkbox", { name: new RegExp(label) }));
  fireEvent.press(await screen.findByText("Done"));
}

async function fillNewUser(roleLabel: string) {
  await renderApp("/user/new", { login: "admin" });
  fireEvent.changeText(await screen.findByLabelText("Full name"), "Ravi Menon");
  fireEvent.changeText(screen.getByLabelText("Work email"), "ravi@example.com");
  fireEvent.changeText(screen.getByLabelText("Employee number"), "00771");
  await toggleRoles(roleLabel);
}

async function submitNewUser() {
  fireEvent.press(screen.getByText("Add user"));
  await screen.findByText("User added");
  return listReceivedRequests("POST", "/users")[0]?.body;
}

test("a new user is sent without a password, so that the server invites them", async () => {
  await fillNewUser("Driver");

  expect(await submitNewUser()).not.toHaveProperty("password");
});

test("a new user with no mailbox is sent with a password", async () => {
  await fillNewUser("Driver");

  fireEvent.press(screen.getByText("Set a password"));
  fireEvent.changeText(await screen.findByLabelText("Password"), "copper-kettle-42");

  expect(await submitNewUser()).toMatchObject({ password: "copper-kettle-42" });
});

test("a password that changes between two attempts to add a user is saved", async () => {
  await fillNewUser("Driver");
  fireEvent.press(screen.getByText("Set a password"));
  fireEvent.changeText(await screen.findByLabelText("Password"), "copper-kettle-42");
  inMemoryApi.use(http.post(buildApiUrl("/users"), () => HttpResponse.error(), { once: true }));
  fireEvent.press(screen.getByText("Add user"));
  await screen.findByText(/cannot be reached/);

  fireEvent.changeText(screen.getByLabelText("Password"), "silver-teapot-17");
  await submitNewUser();

  const userPath = `/users/${users.listRows().find((user) => user.name === "Ravi Menon")?.id}`;
  expect(listReceivedRequests("PATCH", userPath)[0]?.body).toEqual({ password: "silver-teapot-17" });
});

test("a new clerk is sent with the chosen sites", async () => {
  await fillNewUser("Loading clerk");

  fireEvent.press(await screen.findByLabelText("Sites: Choose"));
  fireEvent.press(await screen.findByText("Pipe Yard"));
  fireEvent.press(await screen.findByText("Done · 1 selected"));

  expect(await submitNewUser()).toMatchObject({ roles: ["clerk"], location_ids: ["pipe-yard"] });
});

test("a new employee can be entitled to commute", async () => {
  await fillNewUser("Employee");

  fireEvent(await screen.findByLabelText("Free commuting"), "valueChange", true);

  expect(await submitNewUser()).toMatchObject({ is_commute_entitled: true });
});

test("removing the driver role names the planned work first", async () => {
  plannedTrips.saveRows(PLANNED_TRIP);
  await renderApp("/user/edit/driver", { login: "admin" });

  await toggleRoles("Driver", "Employee");
  fireEvent.press(screen.getByText("Save changes"));

  expect(await screen.findByText("This affects 1 trip")).toBeVisible();
  expect(listReceivedRequests("PATCH", "/users/driver")).toEqual([]);
});

test("editing oneself updates the profile", async () => {
  const { store } = await renderApp("/user/edit/admin", { login: "admin" });

  fireEvent.changeText(await screen.findByLabelText("Full name"), "David Cole-Obi");
  fireEvent.press(screen.getByText("Save changes"));

  await waitFor(() => expect(store.getState().session.current?.profile.name).toBe("David Cole-Obi"));
});

test("one's own account offers no deactivation", async () => {
  await renderApp("/user/admin", { login: "admin" });

  await screen.findByText("Change your password");

  expect(screen.queryByText("Deactivate user")).toBeNull();
});

test("an invitation can be sent again", async () => {
  users.saveRows(buildUser({ status: "invited" }));
  await renderApp("/user/driver", { login: "admin" });

  fireEvent.press(await screen.findByText("Resend invitation"));
  fireEvent.press(await screen.findByText("Send invitation"));
  await screen.findByText("Invitation on its way");

  expect(listReceivedRequests("POST", "/users/driver/invitation")).toHaveLength(1);
});

test("setting a user's password changes nothing else", async () => {
  await renderApp("/user/driver", { login: "admin" });

  fireEvent.press(await screen.findByText("Set a password"));
  fireEvent.changeText(await screen.findByLabelText("Password"), "copper-kettle-42");
  fireEvent.press(screen.getByText("Set password"));
  await screen.findByText("Password set");

  expect(listReceivedRequests("PATCH", "/users/driver")[0]?.body).toEqual({ password: "copper-kettle-42" });
});
