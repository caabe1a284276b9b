import type { HttpHandler } from "msw";

export const drivingHandlers: HttpHandler[] = [];
