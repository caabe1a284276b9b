interface SharingState {
  /** The system refused to start location updates. */
  hasStartFailed: boolean;
  /** When this run of the app began to share the running trip. Both times are in server time. */
  startedAtMs: number;
  /** When the latest position that the server acknowledged was recorded. */
  lastSharedAtMs: number | null;
}

export type SharingStatus = "sharing" | "locating" | "offline" | "noSignal" | "failed";

const MAX_POSITION_AGE_MS = 60_000;

const listeners = new Set<() => void>();
let sharingState: SharingState = { hasStartFailed: false, startedAtMs: 0, lastSharedAtMs: null };

export function getSharingState(): SharingState {
  return sharingState;
}

export function updateSharingState(changes: Partial<SharingState>): void {
  sharingState = { ...sharingState, ...changes };
  listeners.forEach((listener) => listener());
}

export function subscribeToSharingState(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Returns "sharing" only while the server has a recent position. */
export function deriveSharingStatus(state: SharingState, isOffline: boolean, nowMs: number): SharingStatus {
  if (state.hasStartFailed) return "failed";
  if (isOffline) return "offline";
  if (nowMs - (state.lastSharedAtMs ?? state.startedAtMs) > MAX_POSITION_AGE_MS) return "noSignal";
  return state.lastSharedAtMs === null ? "locating" : "sharing";
}
