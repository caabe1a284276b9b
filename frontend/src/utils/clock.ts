let serverOffsetMs = 0;

export function getServerOffsetMs(): number {
  return serverOffsetMs;
}

export function setServerOffsetMs(offsetMs: number): void {
  serverOffsetMs = offsetMs;
}

/** Returns the server's time. Use it instead of `new Date()`, because a phone's clock can be wrong. */
export function getNow(): Date {
  return toServerTime(Date.now());
}

export function toServerTime(deviceTimeMs: number): Date {
  return new Date(deviceTimeMs + serverOffsetMs);
}
