import type { HttpHandler } from "msw";

export const planningHandlers: HttpHandler[] = [];
