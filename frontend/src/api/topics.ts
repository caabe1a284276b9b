import type { addTagTypes } from "./generated";

/** A cache tag. The server names the same topics in its "changed" socket events. */
export type Topic = (typeof addTagTypes)[number];
