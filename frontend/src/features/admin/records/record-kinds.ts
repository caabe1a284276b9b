import { router } from "expo-router";

import type { ImportKind } from "@/api/generated";
import type { IconName } from "@/components/icon";

/** Also the first path segment of the record's routes. */
export type RecordKind = "user" | "vehicle" | "location" | "hub";

export interface AdminRecord {
  id: string;
  is_active: boolean;
}

interface RecordKindDefinition {
  title: string;
  listTitle: string;
  icon: IconName;
  searchPlaceholder: string;
  /** What records of this kind are for. */
  purpose: string;
  deactivationEffect: string;
  importKind?: ImportKind;
}

export const RECORD_KINDS: Record<RecordKind, RecordKindDefinition> = {
  user: {
    title: "User",
    listTitle: "Users",
    icon: "people-outline",
    searchPlaceholder: "Name, email or number",
    purpose: "Everyone who books, plans, drives, loads or inspects has an account.",
    deactivationEffect: "They are signed out and cannot sign in. Their records are kept.",
    importKind: "users",
  },
  vehicle: {
    title: "Vehicle",
    listTitle: "Vehicles",
    icon: "bus-outline",
    searchPlaceholder: "Search by plate",
    purpose: "Planners choose from these buses, vans, cars and trucks.",
    deactivationEffect: "Planners can no longer choose it. Its trips and inspections are kept.",
    importKind: "vehicles",
  },
  location: {
    title: "Location",
    listTitle: "Locations",
    icon: "location-outline",
    searchPlaceholder: "Search by name",
    purpose: "Rides and loads travel between your company’s sites.",
    deactivationEffect: "Nobody can choose it any more. Rides and journeys already planned there are not cancelled.",
    importKind: "locations",
  },
  hub: {
    title: "Hub",
    listTitle: "Hubs",
    icon: "business-outline",
    searchPlaceholder: "Search by name",
    purpose: "A hub is a planning office. It receives the ride requests of its locations.",
    deactivationEffect: "It can no longer be chosen for locations, vehicles or users. Its records are kept.",
  },
};

export function openNewRecord(kind: RecordKind): void {
  router.push(`/${kind}/new`);
}
