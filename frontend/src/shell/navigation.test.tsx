import { screen } from "@testing-library/react-native";

import { renderApp } from "@/testing/render-app";
import { pressButton } from "@/testing/user-actions";

test("a link to another role's screen is refused", async () => {
  await renderApp("/rides", { login: "manager" });

  expect(await screen.findByText("This screen is not available")).toBeVisible();
});

test.each(["/rides", "/user/new", "/no-such-screen"])("Go to home leaves the unavailable route %s", async (url) => {
  await renderApp(url, { login: "manager" });

  await pressButton("Go to home");

  expect(await screen.findByRole("tab", { name: "Analytics", selected: true })).toBeVisible();
});

test("a tab of the user's other role opens with that role's tab bar", async () => {
  await renderApp("/rides", { login: "multirole" });

  expect(await screen.findByRole("tab", { name: "Rides", selected: true })).toBeVisible();
});
