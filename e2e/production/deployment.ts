import { expect } from "@playwright/test";
import { execFile, spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import net from "node:net";
import path from "node:path";
import { promisify } from "node:util";

import type { Account } from "../support/api";
import { API_PORT, buildDatabaseUrl } from "../support/environment";
import { test as base } from "../support/fixtures";
import { createProxy, HOST, listenOnFreePort } from "./proxy";

const STARTUP_TIMEOUT_MS = 300_000;
const RECREATE_DATABASE_SCRIPT = "from dev.database import create_database; create_database(is_recreated=True)";

/** Returns a zone in which it is now about noon, so that the default pickup time falls on today. */
function findNoonTimeZone() {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? "" : "+"}${hoursBehindUtc}`;
}

const PROCESS_OPTIONS = {
  cwd: path.join(__dirname, "../../backend"),
  env: {
    ...process.env,
    DJANGO_SETTINGS_MODULE: "config.settings",
    SECRET_KEY: randomBytes(50).toString("base64url"),
    ALLOWED_HOSTS: HOST,
    TIME_ZONE: findNoonTimeZone(),
    DATABASE_URL: buildDatabaseUrl("_e2e_empty"),
    REDIS_URL: process.env.REDIS_URL ?? "redis://127.0.0.1:6379/0",
    REDIS_KEY_PREFIX: `siteway-e2e-empty-${API_PORT}`,
    EMAIL_URL: "dummymail://",
  },
};

function runManagementCommand(commandArguments: string[], variables = {}) {
  const options = { ...PROCESS_OPTIONS, env: { ...PROCESS_OPTIONS.env, ...variables } };
  return promisify(execFile)("poetry", ["run", "python", "manage.py", ...commandArguments], options);
}

/** Returns a function that stops the process. */
function startProcess(command: string) {
  const child = spawn("poetry", ["run", ...command.split(" ")], { ...PROCESS_OPTIONS, stdio: "inherit" });
  const exit = once(child, "exit");
  return async () => {
    child.kill();
    await exit;
  };
}

async function findFreePorts() {
  const [httpServer, socketServer] = [net.createServer(), net.createServer()];
  const ports = { httpPort: await listenOnFreePort(httpServer), socketPort: await listenOnFreePort(socketServer) };
  httpServer.close();
  socketServer.close();
  return ports;
}

export async function createAdministrator({ email, password }: Account) {
  const options = [`--email=${email}`, "--name=Ada Okafor", "--employee-number=0001"];
  await runManagementCommand(["create_administrator", ...options], { ADMINISTRATOR_PASSWORD: password });
}

/** `deploymentUrl` is the origin of a server with the production settings and a migrated, empty database. */
export const test = base.extend<{ deploymentUrl: string }>({
  deploymentUrl: [
    async ({}, provide) => {
      await runManagementCommand(["shell", "--no-imports", "--command", RECREATE_DATABASE_SCRIPT]);
      await runManagementCommand(["migrate"]);
      const { httpPort, socketPort } = await findFreePorts();
      const proxy = createProxy({ httpPort, socketPort });
      const url = `http://${HOST}:${await listenOnFreePort(proxy)}`;
      const stopFunctions = [
        `gunicorn config.wsgi --bind ${HOST}:${httpPort} --workers 2 --threads 4 --preload --no-control-socket --log-level warning`,
        `uvicorn config.asgi:application --port ${socketPort} --lifespan off --ws-max-size 4096 --log-level warning`,
        "celery --quiet --app config worker --concurrency 1",
      ].map(startProcess);

      try {
        await expect(() => fetch(`${url}/api/v1/health`)).toPass({ timeout: STARTUP_TIMEOUT_MS / 2 });
        await provide(url);
      } finally {
        proxy.close().closeAllConnections();
        await Promise.all(stopFunctions.map((stopProcess) => stopProcess()));
      }
    },
    { timeout: STARTUP_TIMEOUT_MS },
  ],
});
