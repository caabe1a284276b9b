import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { http } from "msw";

import { advanceTime, renderApp } from "@/testing/render-app";
import { pressButton } from "@/testing/user-actions";
import { colors } from "@/theme";

import { buildAnalyticsReport } from "../../../../dev/in-memory-api/analytics";
import { buildCampaign, campaigns } from "../../../../dev/in-memory-api/campaigns";
import { buildApiUrl, replyWithRow } from "../../../../dev/in-memory-api/replies";
import { inMemoryApi, listReceivedRequests, setApiFault } from "../../../../dev/in-memory-api/server";

async function openAnalytics() {
  const app = await renderApp("/analytics", { login: "manager" });
  await screen.findByText("Requests per day");
  return app;
}

async function submitStartDate(date: string) {
  fireEvent.press(screen.getByLabelText("Custom dates"));
  fireEvent.press(screen.getByLabelText(/^From:/));
  fireEvent(screen.getByTestId("date-time-picker"), "confirm", new Date(`${date}T12:00:00+05:30`));
  fireEvent.press(screen.getByText("Show figures"));
  await advanceTime(500);
}

function getLastQuery() {
  return listReceivedRequests("GET", "/analytics").at(-1)?.query;
}

test("each measure shows its figure and its change", async () => {
  await openAnalytics();

  const expectedTexts = [
    ["106.5", "↑ 4.5"],
    ["94%", "↑ 3 points"],
    ["91", "no change"],
    ["7", "↓ 2"],
    ["68%", "done · 2 active"],
  ];
  expectedTexts.flat().forEach((text) => expect(screen.getByText(text)).toBeVisible());
});

test.each([
  ["a higher on-time rate", "↑ 3 points", "accent"],
  ["fewer open defects", "↓ 2", "accent"],
  ["more requests", "↑ 4.5", "secondary"],
] as const)("the change for %s, %s, has the %s colour", async (_description, text, expectedColor) => {
  await openAnalytics();

  expect(screen.getByText(text)).toHaveStyle({ color: colors[expectedColor] });
});

test("a campaign owner opens a campaign from its row", async () => {
  campaigns.saveRows(buildCampaign());
  await renderApp("/analytics", { login: "hse" });

  await pressButton(/Rainy season tyres/);

  expect(await screen.findByText("18 of 24")).toBeVisible();
});

test("a manager's campaign rows are not buttons", async () => {
  await openAnalytics();

  expect(screen.getByText("Rainy season tyres")).toBeVisible();
  expect(screen.queryByRole("button", { name: /Rainy season tyres/ })).toBeNull();
});

test("null shows as No data, and 0 as 0", async () => {
  const report = buildAnalyticsReport({ on_time_pickup_percent: null, open_defect_count: 0 });
  inMemoryApi.use(http.get(buildApiUrl("/analytics"), () => replyWithRow(report)));

  await openAnalytics();

  expect(screen.getAllByText("No data")).toHaveLength(1);
  expect(screen.getAllByText(/^0%?$/)).toHaveLength(1);
});

test("a preset requests the days that end today", async () => {
  await openAnalytics();

  fireEvent.press(screen.getByText("7 days"));

  await waitFor(() => expect(getLastQuery()).toEqual({ start_date: "2027-01-02", end_date: "2027-01-08" }));
});

test("a custom range requests its dates", async () => {
  await openAnalytics();

  await submitStartDate("2026-11-01");

  await waitFor(() => expect(getLastQuery()).toEqual({ start_date: "2026-11-01", end_date: "2027-01-08" }));
});

test.each([
  ["2027-01-09", "The end date is before the start date."],
  ["2025-01-07", "Choose a range of two years or less."],
])("a custom range from %s is refused", async (startDate, expectedMessage) => {
  await openAnalytics();

  await submitStartDate(startDate);

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

test("the shared file covers the selected hub and range", async () => {
  const { deviceServices } = await openAnalytics();
  fireEvent.press(screen.getByText("All hubs"));
  fireEvent.press(await screen.findByText("North Hub"));

  fireEvent.press(screen.getByLabelText("Share as CSV"));

  await waitFor(() => expect(deviceServices.files.shareFile).toHaveBeenCalled());
  expect(listReceivedRequests("GET", "/analytics/export")).toMatchObject([
    { query: { hub_id: "north-hub", start_date: "2026-12-26", end_date: "2027-01-08" } },
  ]);
});

test("a failed export is reported", async () => {
  await openAnalytics();
  setApiFault("offline");

  fireEvent.press(screen.getByLabelText("Share as CSV"));

  expect(await screen.findByText("The figures were not shared")).toBeVisible();
});
