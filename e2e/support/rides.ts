import type { TestHub } from "./hub";

export type TestUser = Awaited<ReturnType<TestHub["createUser"]>>;
export type TestTrip = Awaited<ReturnType<typeof createAssignedTrip>>;

const DEFAULT_LEAD_TIME_MS = 2 * 60 * 60_000;

/** Books one seat from the hub's camp to its office, two hours ahead. `overrides` are fields of POST /requests. */
export function createRequest(hub: TestHub, requestor: TestUser, overrides = {}) {
  return requestor.api.post("/requests", {
    pickup_location_id: hub.camp.id,
    dropoff_location_id: hub.office.id,
    pickup_at: new Date(Date.now() + DEFAULT_LEAD_TIME_MS).toISOString(),
    passenger_count: 1,
    ...overrides,
  });
}

/** Creates a request and a trip for it, with new users and a new van. Stop 1 is the pickup, stop 2 the drop-off. */
export async function createAssignedTrip(hub: TestHub, requestOverrides = {}) {
  const [requestor, planner, driver, vehicle] = await Promise.all([
    hub.createUser("requestor"),
    hub.createUser("planner"),
    hub.createUser("driver"),
    hub.createVehicle(),
  ]);
  const commuteRequest = await createRequest(hub, requestor, requestOverrides);
  const proposal = await planner.api.post("/trips/proposal", { request_ids: [commuteRequest.id] });
  const trip = await planner.api.post("/trips", {
    request_ids: [commuteRequest.id],
    vehicle_id: vehicle.id,
    driver_id: driver.id,
    stops: proposal.stops.map((stop: { location: { id: string }; planned_at: string }) => ({
      location_id: stop.location.id,
      planned_at: stop.planned_at,
    })),
  });
  return { trip, commuteRequest, requestor, planner, driver, vehicle };
}

export async function createStartedTrip(hub: TestHub, requestOverrides = {}) {
  const testTrip = await createAssignedTrip(hub, requestOverrides);
  return { ...testTrip, trip: await testTrip.driver.api.post(`/trips/${testTrip.trip.id}/start`) };
}

/** Uploads one position as the trip's driver, recorded `ageMs` ago. */
export function uploadPosition(
  { trip, driver }: TestTrip,
  { latitude, longitude, ageMs = 0 }: { latitude: number; longitude: number; ageMs?: number },
) {
  const recorded_at = new Date(Date.now() - ageMs).toISOString();
  return driver.api.post(`/trips/${trip.id}/positions`, {
    positions: [{ latitude, longitude, speed_kmh: 40, recorded_at }],
  });
}

export function recordArrival({ trip, driver }: TestTrip, stopSequence: number) {
  return driver.api.post(`/trips/${trip.id}/stops/${stopSequence}/arrive`);
}

export function recordOutcome(
  { trip, driver, commuteRequest }: TestTrip,
  outcome: "picked_up" | "dropped" | "no_show",
) {
  return driver.api.post(`/trips/${trip.id}/passengers/${commuteRequest.id}/outcome`, { outcome });
}
