import type { HttpHandler } from "msw";

export const campaignHandlers: HttpHandler[] = [];
