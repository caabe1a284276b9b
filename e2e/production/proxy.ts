import { once } from "node:events";
import http, { type IncomingMessage } from "node:http";
import net, { type AddressInfo } from "node:net";
import { pipeline } from "node:stream";

import { PREVIEW_PORT } from "../support/environment";

export const HOST = "127.0.0.1";

function serializeRequestHead({ method, url, headers }: IncomingMessage) {
  const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}`);
  return [`${method} ${url} HTTP/1.1`, ...headerLines, "", ""].join("\r\n");
}

export async function listenOnFreePort(server: net.Server) {
  await once(server.listen(0, HOST), "listening");
  return (server.address() as AddressInfo).port;
}

/** Routes like the nginx of docs/deployment.md. It also serves the preview, because production has no CORS. */
export function createProxy({ httpPort, socketPort }: { httpPort: number; socketPort: number }) {
  const proxy = http.createServer({ keepAliveTimeout: 0 }, (request, response) => {
    const upstream = http.request({
      host: HOST,
      port: request.url?.startsWith("/api/") ? httpPort : PREVIEW_PORT,
      method: request.method,
      path: request.url,
      headers: { ...request.headers, "x-forwarded-proto": "https" },
      agent: false,
    });
    upstream.on("response", (reply) => reply.pipe(response.writeHead(reply.statusCode ?? 502, reply.headers)));
    upstream.on("error", () => response.destroy());
    request.pipe(upstream);
  });
  return proxy.on("upgrade", (request, socket) => {
    const upstream = net.connect(socketPort, HOST);
    upstream.write(serializeRequestHead(request));
    pipeline(socket, upstream, socket, () => upstream.destroy());
  });
}
