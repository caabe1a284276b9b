import type { HttpHandler } from "msw";

export const commuteRequestHandlers: HttpHandler[] = [];
