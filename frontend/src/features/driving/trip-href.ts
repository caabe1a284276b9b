import type { Href } from "expo-router";

export function getTripHref(tripId: string): Href {
  return `/driver-trip/${tripId}`;
}
