import { fireEvent, screen } from "@testing-library/react-native";
import { http } from "msw";

import { renderApp } from "@/testing/render-app";
import { fillField, pressButton } from "@/testing/user-actions";

import accounts from "../../../../dev/accounts.json";
import { profiles } from "../../../../dev/in-memory-api/accounts";
import { buildApiUrl, replyWithError } from "../../../../dev/in-memory-api/replies";
import { inMemoryApi, setApiFault } from "../../../../dev/in-memory-api/server";

const [employee] = accounts;

async function submitSignIn(password = employee.password) {
  await fillField("Work email", employee.email);
  await fillField("Password", password);
  await pressButton("Sign in");
}

function requireNoticeAcceptance() {
  profiles.saveRows({ ...profiles.findRow("employee"), has_accepted_privacy_notice: false });
}

test("sign-in opens the home tab of the user's role", async () => {
  await renderApp("/");

  await submitSignIn();

  expect(await screen.findByRole("tab", { name: "Rides", selected: true })).toBeVisible();
});

test("a refused sign-in shows the server's message and keeps the email", async () => {
  await renderApp("/");

  await submitSignIn("wrong");

  expect(await screen.findByText("The email or password is not right.")).toBeVisible();
  expect(screen.getByLabelText("Work email")).toHaveDisplayValue(employee.email);
});

test("accepting the privacy notice opens the app", async () => {
  requireNoticeAcceptance();
  await renderApp("/", { login: "employee" });

  await pressButton("Accept");

  expect(await screen.findByRole("tab", { name: "Rides" })).toBeVisible();
});

test("declining the privacy notice signs the user out", async () => {
  requireNoticeAcceptance();
  await renderApp("/", { login: "employee" });

  await pressButton("Decline and sign out");

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeVisible();
});

test("the app starts signed in without a connection", async () => {
  const { restartApp } = await renderApp("/more", { login: "employee" });
  setApiFault("offline");

  await restartApp();

  expect(await screen.findByText("Amara Okoye")).toBeVisible();
});

test("a rejected refresh token returns the user to sign-in", async () => {
  const { restartApp } = await renderApp("/more", { login: "employee" });
  inMemoryApi.use(http.all(buildApiUrl("/*"), () => replyWithError(401, "not_authenticated", "Expired.")));

  await restartApp();

  expect(await screen.findByText("Sign in again")).toBeVisible();
});

test("the role switcher changes the tabs", async () => {
  await renderApp("/more", { login: "multirole" });

  fireEvent.press(await screen.findByRole("radio", { name: /Employee/ }));

  expect(await screen.findByRole("tab", { name: "Rides" })).toBeVisible();
  expect(screen.queryByRole("tab", { name: "Queue" })).toBeNull();
});

test("a user with one role has no role switcher", async () => {
  await renderApp("/more", { login: "employee" });

  await screen.findByText("Amara Okoye");

  expect(screen.queryByRole("radio")).toBeNull();
});
