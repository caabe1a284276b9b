import { router } from "expo-router";

export type PrefillMode = "repeat" | "return";

export function openNewRequest(): void {
  router.push("/request/new");
}

export function openPrefilledRequest(sourceId: string, mode: PrefillMode): void {
  router.push({ pathname: "/request/new", params: { sourceId, mode } });
}
