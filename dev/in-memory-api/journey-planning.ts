import type { HttpHandler } from "msw";

export const journeyPlanningHandlers: HttpHandler[] = [];
