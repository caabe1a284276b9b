import { randomBytes } from "node:crypto";

import { createApiClient, getSeededAccount } from "./api";

export type TestHub = Awaited<ReturnType<typeof createTestHub>>;

function generateSuffix() {
  return randomBytes(3).toString("hex").toUpperCase();
}

/** Creates a hub with three sites, so that a test shares no queue, vehicle or user with another. */
export async function createTestHub() {
  const administrator = await createApiClient(getSeededAccount("admin"));
  const suffix = generateSuffix();
  const hub = await administrator.post("/hubs", { name: `Hub ${suffix}` });
  const createLocation = (name: string, latitude: number, longitude: number) =>
    administrator.post("/locations", { name: `${name} ${suffix}`, latitude, longitude, hub_id: hub.id });

  return {
    id: hub.id,
    name: hub.name,
    administrator,
    camp: await createLocation("Camp", 4.89, 7.02),
    office: await createLocation("Office", 4.85, 7.04),
    plant: await createLocation("Plant", 4.82, 7.09),

    createVehicle: (overrides = {}) =>
      administrator.post("/vehicles", {
        plate: `ZZ ${generateSuffix()}`,
        type: "van",
        seat_count: 8,
        payload_kg: 9000,
        hub_id: hub.id,
        ...overrides,
      }),

    /** Returns a user who has accepted the privacy notice, with an API client. */
    async createUser(role: string, overrides = {}) {
      const userSuffix = generateSuffix();
      const account = { email: `${role}.${userSuffix}@example.com`.toLowerCase(), password: `password-${userSuffix}` };
      const user = await administrator.post("/users", {
        ...account,
        name: `Zoe${userSuffix} Tester`,
        employee_number: `Z-${userSuffix}`,
        roles: [role],
        hub_id: hub.id,
        is_commute_entitled: role === "requestor",
        ...overrides,
      });
      const api = await createApiClient(account);
      await api.post("/privacy/ack", { version: (await api.get("/privacy/notice")).version });
      return { ...account, id: user.id as string, name: user.name as string, api };
    },
  };
}
