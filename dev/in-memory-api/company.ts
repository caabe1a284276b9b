import { http } from "msw";

import type { DriverOption, DriverSummary, Hub, Location, Vehicle, VehicleOption } from "@/api/generated";

import { createCollection } from "./collection";
import { buildApiUrl, replyWithPage, replyWithRow } from "./replies";

export const NORTH_HUB: Hub = { id: "north-hub", name: "North Hub", is_active: true, location_count: 4 };

const IN_NORTH_HUB = { hub_id: NORTH_HUB.id, hub_name: NORTH_HUB.name, is_active: true };
const UNINSPECTED = { status: "available", last_routine_inspection_at: null, odometer_km: null } as const;
const FREE = { unavailable_reason: null, busy_until_at: null, free_until_at: null };

export const NORTH_CAMP: Location = {
  ...IN_NORTH_HUB,
  id: "north-camp",
  name: "North Camp",
  latitude: 4.89,
  longitude: 7.02,
};
export const HEAD_OFFICE: Location = {
  ...IN_NORTH_HUB,
  id: "head-office",
  name: "Head Office",
  latitude: 4.85,
  longitude: 7.04,
};
export const MAIN_STORE: Location = {
  ...IN_NORTH_HUB,
  id: "main-store",
  name: "Main Store",
  latitude: 4.83,
  longitude: 7.09,
};
export const PIPE_YARD: Location = {
  ...IN_NORTH_HUB,
  id: "pipe-yard",
  name: "Pipe Yard",
  latitude: 4.8,
  longitude: 7.08,
};
export const VAN: Vehicle = {
  ...IN_NORTH_HUB,
  ...UNINSPECTED,
  id: "van",
  plate: "KT 117 VN",
  type: "van",
  seat_count: 6,
  payload_kg: 800,
};
export const TRUCK: Vehicle = {
  ...IN_NORTH_HUB,
  ...UNINSPECTED,
  id: "truck",
  plate: "KT 260 TK",
  type: "truck",
  seat_count: 2,
  payload_kg: 9000,
};
export const DRIVER: DriverSummary = { id: "driver", name: "Samuel Adeyemi" };

export const hubs = createCollection([NORTH_HUB]);
export const locations = createCollection([NORTH_CAMP, HEAD_OFFICE, MAIN_STORE, PIPE_YARD]);
export const vehicles = createCollection([VAN, TRUCK]);

export const companyHandlers = [
  ...Object.entries({ hubs, locations, vehicles }).flatMap(([path, collection]) => [
    http.get(buildApiUrl(`/${path}`), () => replyWithPage(collection.listRows())),
    http.get(buildApiUrl(`/${path}/:id`), ({ params }) => replyWithRow(collection.findRow(params.id))),
  ]),
  http.get(buildApiUrl("/availability/vehicles"), ({ request }) => {
    const optionId = new URL(request.url).searchParams.get("option_id");
    const rows = vehicles.listRows().filter((vehicle) => !optionId || vehicle.id === optionId);
    return replyWithPage(rows.map((vehicle): VehicleOption => ({ ...vehicle, ...FREE })));
  }),
  http.get(buildApiUrl("/availability/drivers"), () =>
    replyWithPage([{ ...DRIVER, ...FREE, hub_name: NORTH_HUB.name } satisfies DriverOption]),
  ),
];
