import type { PaginatedTripSummaryList, TodayTrips, Trip, TripStop, TripSummary, User } from "@/api/generated";
import { filterByOutcome, listDropoffs, listPickups, listUnfinishedStops } from "@/widgets/trip-progress";

import accounts from "../../accounts.json";
import { callApiAs } from "./staff-api";
import { advancePosition, computeDistanceKm } from "./vehicle-motion";

const ADMINISTRATOR_EMAIL = "admin@example.com";
const DRIVER_EMAIL = "driver@example.com";
const PLANNER_EMAILS = accounts.filter(({ roles }) => roles.includes("planner")).map(({ email }) => email);
const ARRIVAL_RADIUS_KM = 0.02;
// Longer than the interval at which the app sends positions.
const PHONE_TIMEOUT_MS = 20_000;

const lastUploadTimeMsByTripId = new Map<string, number>();

/** Starts the next trip of the `driver` login, unless one is running. */
export async function startNextTrip(): Promise<void> {
  const { trips } = await callApiAs<TodayTrips>(DRIVER_EMAIL, "/trips/today");
  if (trips.some((trip) => trip.status === "in_progress")) return;
  const nextTrip = trips.find((trip) => trip.status === "assigned");
  if (nextTrip) await callApiAs(DRIVER_EMAIL, `/trips/${nextTrip.id}/start`, {});
}

async function listRunningTrips(): Promise<TripSummary[]> {
  const pages = await Promise.all(
    PLANNER_EMAILS.map((email) => callApiAs<PaginatedTripSummaryList>(email, "/trips?status=in_progress")),
  );
  // Two planners can share a hub.
  return [...new Map(pages.flatMap((page) => page.results).map((trip) => [trip.id, trip])).values()];
}

/** Whether a phone or another tab sent the trip's latest position a moment ago. */
function hasOtherSender({ id, position }: TripSummary): boolean {
  if (!position) return false;
  const recordedAtMs = Date.parse(position.recorded_at);
  return recordedAtMs !== lastUploadTimeMsByTripId.get(id) && Date.now() - recordedAtMs < PHONE_TIMEOUT_MS;
}

async function markPassengers(driverEmail: string, trip: Trip, stop: TripStop): Promise<void> {
  const passengers = [
    ...filterByOutcome(listDropoffs(trip, stop), "picked_up"),
    ...filterByOutcome(listPickups(trip, stop), "pending"),
  ];
  for (const passenger of passengers) {
    const outcome = passenger.outcome === "pending" ? "picked_up" : "dropped";
    await callApiAs(driverEmail, `/trips/${trip.id}/passengers/${passenger.request_id}/outcome`, { outcome });
  }
}

/** Sends one position as the trip's driver, and then the action that is due there. */
async function advanceTrip({ id, driver }: TripSummary): Promise<void> {
  const { email } = await callApiAs<User>(ADMINISTRATOR_EMAIL, `/users/${driver.id}`);
  const trip = await callApiAs<Trip>(email, `/trips/${id}`);
  const position = advancePosition(trip, trip.position, new Date());
  await callApiAs(email, `/trips/${id}/positions`, { positions: [position] });
  lastUploadTimeMsByTripId.set(id, Date.parse(position.recorded_at));

  const [stop] = listUnfinishedStops(trip);
  if (!stop) {
    await callApiAs(email, `/trips/${id}/close`, {});
  } else if (stop.arrived_at) {
    await markPassengers(email, trip, stop);
  } else if (computeDistanceKm(position, stop.location) < ARRIVAL_RADIUS_KM) {
    await callApiAs(email, `/trips/${id}/stops/${stop.sequence}/arrive`, {});
  }
}

/** Advances each running trip that nobody else is driving, and returns their count. */
export async function advanceRunningTrips(): Promise<number> {
  const trips = (await listRunningTrips()).filter((trip) => !hasOtherSender(trip));
  await Promise.all(trips.map(advanceTrip));
  return trips.length;
}
