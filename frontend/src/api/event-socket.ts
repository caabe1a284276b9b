import type { ApiClient } from "./api-client";
import type { Notification, LiveState } from "./generated";
import type { Topic } from "./topics";

const UNAUTHENTICATED_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

export type SocketEvent =
  | { type: "ready" }
  | { type: "reconnected" }
  | { type: "unauthenticated" }
  | { type: "changed"; topics: Topic[] }
  | { type: "notification"; notification: Notification }
  | { type: "position"; trip_id: string; live: LiveState };

/** The signed-in user's WebSocket. It reconnects until disconnect is called. */
export class EventSocket {
  private readonly listeners = new Set<(event: SocketEvent) => void>();
  private socket: WebSocket | null = null;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly apiClient: ApiClient) {}

  subscribe(listener: (event: SocketEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  connect(): void {
    this.disconnect();
    const socket = new WebSocket(`${this.apiClient.baseUrl.replace(/^http/, "ws")}/api/v1/events`);
    socket.onopen = () => socket.send(JSON.stringify({ token: this.apiClient.getCredentials()?.access }));
    socket.onmessage = (message) => {
      if (this.failureCount > 0) this.emitEvent({ type: "reconnected" });
      this.failureCount = 0;
      this.emitEvent(JSON.parse(String(message.data)) as SocketEvent);
    };
    socket.onclose = ({ code }) => {
      if (code === UNAUTHENTICATED_CLOSE_CODE) this.emitEvent({ type: "unauthenticated" });
      this.scheduleReconnect();
    };
    this.socket = socket;
  }

  disconnect(): void {
    clearTimeout(this.reconnectTimer);
    const socket = this.socket;
    if (!socket) return;
    this.socket = null;
    socket.onmessage = null;
    socket.onclose = null;
    // Android ignores close() during the handshake.
    if (socket.readyState === WebSocket.CONNECTING) socket.onopen = () => socket.close();
    else socket.close();
  }

  private emitEvent(event: SocketEvent): void {
    this.listeners.forEach((listener) => listener(event));
  }

  private scheduleReconnect(): void {
    const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount, MAX_RECONNECT_DELAY_MS);
    this.failureCount += 1;
    // Jitter keeps all phones from reconnecting at once after a server restart.
    this.reconnectTimer = setTimeout(() => this.connect(), delayMs * (1 + Math.random()));
  }
}
