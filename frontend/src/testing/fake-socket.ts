import { act } from "@testing-library/react-native";

import type { SocketEvent } from "@/api/event-socket";

const openSockets = new Set<FakeWebSocket>();

export class FakeWebSocket {
  static readonly CONNECTING = 0;
  readonly readyState = 1;
  onmessage: ((message: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor() {
    openSockets.add(this);
  }

  close() {
    openSockets.delete(this);
  }
}

export async function emitSocketEvent(event: SocketEvent) {
  await act(async () => openSockets.forEach((socket) => socket.onmessage?.({ data: JSON.stringify(event) })));
}

export function countOpenSockets() {
  return openSockets.size;
}

export async function emitSocketClose() {
  await act(async () => openSockets.forEach((socket) => socket.onclose?.({ code: 1006 })));
}
