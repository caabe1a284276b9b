import { useIsFocused } from "expo-router";

export interface PollingOptions {
  pollingInterval: number;
  skipPollingIfUnfocused: boolean;
}

/** Returns query options that poll while the screen is in front. The poll does not depend on the socket. */
export function usePollingOptions(intervalMs = 10_000): PollingOptions {
  return { pollingInterval: useIsFocused() ? intervalMs : 0, skipPollingIfUnfocused: true };
}
