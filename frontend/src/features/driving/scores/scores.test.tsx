import { fireEvent, screen } from "@testing-library/react-native";

import { renderApp } from "@/testing/render-app";

import { buildClosedTrip, driverTrips, PERFECT_BREAKDOWN } from "../../../../../dev/in-memory-api/driving";
import { buildTimestamp } from "../../../../../dev/in-memory-api/timestamps";

const PENALISED_TRIP = buildClosedTrip({
  score: 84,
  score_breakdown: {
    ...PERFECT_BREAKDOWN,
    mean_lateness_minutes: 8,
    lateness_penalty: 6,
    overspeed_sample_count: 1,
    overspeed_penalty: 10,
    max_speed_kmh: 100.8,
    max_speed_at: buildTimestamp("07:32"),
  },
});

test("Trip scores shows the 30-day average and each trip's penalties", async () => {
  driverTrips.saveRows(PENALISED_TRIP);

  await renderApp("/scores", { login: "driver" });

  expect(await screen.findByText("93")).toBeVisible();
  expect(screen.getByText("Up 2")).toBeVisible();
  expect(await screen.findByText("Today 07:40 · late, speed")).toBeVisible();
});

test("a closed trip opens with the reason for each penalty", async () => {
  driverTrips.saveRows(PENALISED_TRIP);
  await renderApp("/scores", { login: "driver" });

  fireEvent.press(await screen.findByText("84"));

  expect(await screen.findByText("8 min late on average, 5 allowed")).toBeVisible();
  expect(screen.getByText("100.8 km/h at 07:32")).toBeVisible();
});

test("a trip closed by a planner says who closed it and why", async () => {
  const score_breakdown = { ...PERFECT_BREAKDOWN, is_closed_by_planner: true, closed_by_name: "Kemi Adebayo" };
  driverTrips.saveRows(buildClosedTrip({ score_breakdown, end_reason: "The road is flooded" }));

  await renderApp("/driver-trip/driver-trip", { login: "driver" });

  expect(await screen.findByText("Closed by your planner, Kemi Adebayo")).toBeVisible();
  expect(screen.getByText("The road is flooded")).toBeVisible();
});
