// Prepares the development database, then runs the API, Celery, Metro and the browser preview until Ctrl-C.
import { concurrently } from "concurrently";
import { spawnSync } from "node:child_process";

const API_PORT = 8000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

// The test logins are public, so the API leaves this computer only when DEV_HOST asks for it.
const devHost = process.env.DEV_HOST;
const bindAddress = devHost ? "0.0.0.0" : "127.0.0.1";
const phoneApiUrl = `http://${devHost ?? "localhost"}:${API_PORT}`;
const runInServer = "poetry -C backend run";

Object.assign(process.env, { DJANGO_SETTINGS_MODULE: "dev.settings", EXPO_PUBLIC_API_URL: phoneApiUrl });

const preparation = spawnSync(`${runInServer} python manage.py prepare_database`, { shell: true, stdio: "inherit" });
if (preparation.status !== 0) process.exit(1);

console.log(`
  Browser preview   http://localhost:${PREVIEW_PORT}   (its Dev panel has the test logins)
  API               ${phoneApiUrl}/api/v1
  Metro for phones  http://${devHost ?? "localhost"}:${METRO_PORT}

  Ctrl-C stops everything.
`);

const { result } = concurrently(
  [
    {
      name: "api",
      command: `${runInServer} uvicorn config.asgi:application --host ${bindAddress} --port ${API_PORT} --lifespan off --no-access-log --reload --reload-dir siteway --reload-dir config`,
    },
    { name: "jobs", command: `${runInServer} celery --quiet --app config worker --beat --concurrency 2` },
    { name: "metro", cwd: "frontend", command: `expo start --dev-client --port ${METRO_PORT}` },
    { name: "preview", cwd: "dev/preview", command: `expo start --port ${PREVIEW_PORT}` },
  ],
  { killOthersOn: ["failure", "success"], prefixColors: "auto" },
);
result.catch(() => process.exit(1));
