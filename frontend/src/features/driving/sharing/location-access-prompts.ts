import type { LocationAccess } from "@/device/device-services";

export type LocationAccessProblem = Exclude<LocationAccess, "granted">;

const PROMPT_DEFAULTS = { icon: "navigate", tone: "warning", confirmLabel: "Open settings" } as const;

/** The ConfirmSheet content for each reason why the phone gives no usable location. */
export const LOCATION_ACCESS_PROMPTS = {
  denied: {
    ...PROMPT_DEFAULTS,
    title: "Turn on location",
    message: "Your passengers follow the vehicle on a map. Sharing stops when you close the trip.",
  },
  approximate: {
    ...PROMPT_DEFAULTS,
    title: "Turn on precise location",
    message: "An approximate location can be kilometres out, so your passengers could not follow the vehicle.",
  },
  servicesDisabled: {
    ...PROMPT_DEFAULTS,
    title: "Turn on location services",
    message: "Location is off for the whole phone. Switch it on in the phone’s own location settings.",
  },
} satisfies Record<LocationAccessProblem, object>;
