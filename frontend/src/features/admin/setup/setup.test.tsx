import { screen } from "@testing-library/react-native";
import { http } from "msw";

import { renderApp } from "@/testing/render-app";
import { pressButton } from "@/testing/user-actions";

import { buildSetupSummary } from "../../../../../dev/in-memory-api/admin";
import { buildApiUrl, replyWithPage, replyWithRow } from "../../../../../dev/in-memory-api/replies";
import { inMemoryApi } from "../../../../../dev/in-memory-api/server";

function serveSetupSummary(overrides: Parameters<typeof buildSetupSummary>[0]) {
  inMemoryApi.use(http.get(buildApiUrl("/setup/summary"), () => replyWithRow(buildSetupSummary(overrides))));
}

describe("a new company", () => {
  test("is led from the home tab to its first hub", async () => {
    serveSetupSummary({ hub_count: 0 });
    await renderApp("/", { login: "admin" });

    await pressButton(/Add a hub/);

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
