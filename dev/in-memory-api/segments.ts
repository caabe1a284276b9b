import type { HttpHandler } from "msw";

export const segmentHandlers: HttpHandler[] = [];
