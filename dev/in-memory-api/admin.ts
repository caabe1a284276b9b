import { http, type HttpHandler } from "msw";

import type { PlannedWork, PlannedWorkItem, SetupSummary, User, UserCounts } from "@/api/generated";

import { profiles } from "./accounts";
import { createCollection, type Collection } from "./collection";
import { DRIVER, hubs, locations, NORTH_CAMP, NORTH_HUB, VAN, vehicles } from "./company";
import { buildApiUrl, replyWithNoContent, replyWithPage, replyWithRow } from "./replies";

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    ...DRIVER,
    email: "driver@example.com",
    employee_number: "E-20403",
    status: "active",
    is_active: true,
    roles: ["driver"],
    hub_id: NORTH_HUB.id,
    hub_name: NORTH_HUB.name,
    locations: [],
    is_commute_entitled: false,
    last_sign_in_at: null,
    created_at: "2027-01-08T07:00:00+05:30",
    ...overrides,
  };
}

export function buildSetupSummary(overrides: Partial<SetupSummary> = {}): SetupSummary {
  return {
    hub_count: 1,
    location_count: 4,
    vehicle_count: 2,
    out_of_service_count: 0,
    user_count: 2,
    planner_count: 1,
    driver_count: 1,
    ...overrides,
  };
}

export const PLANNED_TRIP: PlannedWorkItem = {
  id: "trip",
  kind: "trip",
  reference: "T-2318",
  starts_at: "2027-01-09T07:30:00+05:30",
  ends_at: "2027-01-09T08:15:00+05:30",
  is_running: false,
  hub_name: NORTH_HUB.name,
  vehicle_plate: VAN.plate,
  driver_name: DRIVER.name,
};

export const users = createCollection([
  buildUser({ id: "admin", name: "David Cole", email: "admin@example.com", roles: ["administrator"] }),
  buildUser(),
]);
export const plannedTrips = createCollection<PlannedWorkItem>();

function updateRow<Row>(collection: Collection<Row>, id: unknown, changes: object): Row | undefined {
  const row = collection.findRow(id);
  if (row) collection.saveRows({ ...row, ...changes });
  return collection.findRow(id);
}

function buildWriteHandlers<Row extends object>(
  path: string,
  collection: Collection<Row>,
  defaults: Row,
): HttpHandler[] {
  return [
    http.post<never, object>(buildApiUrl(path), async ({ request }) => {
      const row = { ...defaults, ...(await request.json()) };
      collection.saveRows(row);
      return replyWithRow(row);
    }),
    http.patch<{ id: string }, object>(buildApiUrl(`${path}/:id`), async ({ params, request }) => {
      const changes = await request.json();
      if (path === "/users") updateRow(profiles, params.id, changes);
      return replyWithRow(updateRow(collection, params.id, changes));
    }),
  ];
}

export const adminHandlers = [
  ...buildWriteHandlers("/users", users, buildUser({ status: "invited" })),
  ...buildWriteHandlers("/vehicles", vehicles, VAN),
  ...buildWriteHandlers("/locations", locations, NORTH_CAMP),
  ...buildWriteHandlers("/hubs", hubs, NORTH_HUB),
  http.get(buildApiUrl("/setup/summary"), () => replyWithRow(buildSetupSummary())),
  http.get(buildApiUrl("/users"), () => replyWithPage(users.listRows())),
  http.get(buildApiUrl("/users/summary"), () =>
    replyWithRow({ active_count: users.listRows().length, invited_count: 0, inactive_count: 0 } satisfies UserCounts),
  ),
  http.get(buildApiUrl("/users/:id"), ({ params }) => replyWithRow(users.findRow(params.id))),
  http.post(buildApiUrl("/users/:id/invitation"), replyWithNoContent),
  http.get(buildApiUrl("/:collection/:id/planned-work"), () => {
    const items = plannedTrips.listRows();
    return replyWithRow({ trip_count: items.length, journey_count: 0, items } satisfies PlannedWork);
  }),
];
