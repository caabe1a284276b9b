import type { TestHub } from "./hub";

export function getTimestampFromNow(offsetMinutes: number) {
  return new Date(Date.now() + offsetMinutes * 60_000).toISOString();
}

/** Plans 40 pieces of drill pipe from the hub's camp to its plant, with new users and a new truck. */
export async function createDraftJourney(hub: TestHub) {
  const [planner, driver, vehicle] = await Promise.all([
    hub.createUser("planner"),
    hub.createUser("driver"),
    hub.createVehicle({ type: "truck" }),
  ]);
  const segment = {
    origin_id: hub.camp.id,
    destination_id: hub.plant.id,
    cargo: "Drill pipe",
    planned_quantity: "40",
    quantity_unit: "pieces",
    planned_start_at: getTimestampFromNow(60),
    planned_end_at: getTimestampFromNow(120),
  };
  const payload = { vehicle_id: vehicle.id, driver_id: driver.id, segments: [segment] };
  return { planner, driver, vehicle, journey: await planner.api.post("/journeys", payload) };
}

/** Sends the journey of createDraftJourney. The clerk works at its origin. */
export async function createSentJourney(hub: TestHub) {
  const [{ planner, driver, journey: draft }, clerk] = await Promise.all([
    createDraftJourney(hub),
    hub.createUser("clerk", { location_ids: [hub.camp.id] }),
  ]);
  const journey = await planner.api.post(`/journeys/${draft.id}/send`);
  const fetchSegment = async () => (await planner.api.get(`/journeys/${journey.id}`)).segments[0];
  return { planner, driver, clerk, journey, fetchSegment };
}
