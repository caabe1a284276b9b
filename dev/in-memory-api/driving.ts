import { http } from "msw";

import type { TodayTrips } from "@/api/generated";

import { buildApiUrl, replyWithRow } from "./replies";

export const drivingHandlers = [
  http.get(buildApiUrl("/trips/today"), () => replyWithRow({ trips: [] } satisfies TodayTrips)),
];
