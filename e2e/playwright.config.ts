import { defineConfig } from "@playwright/test";

import {
  API_PORT,
  API_URL,
  findChromium,
  PHONE_VIEWPORT,
  PREVIEW_PORT,
  PREVIEW_URL,
  SERVER_ENVIRONMENT,
} from "./support/environment";

const runInServer = "poetry -C backend run";

export default defineConfig({
  outputDir: "../test-results",
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: PREVIEW_URL,
    viewport: PHONE_VIEWPORT,
    // The phone's zone differs from the company's, which the app must use.
    timezoneId: "America/Los_Angeles",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium(), args: ["--disable-gpu", "--disable-quic"] },
  },
  projects: [
    { name: "screens", testDir: "screens", testMatch: "*.screens.ts", grepInvert: /@extended/ },
    // A project of its own, because a command-line filter does not apply to the dependencies of "company-wide".
    { name: "screens-extended", testDir: "screens", testMatch: "*.screens.ts", grep: /@extended/ },
    { name: "flows", testDir: "flows" },
    // Starts its own server, with the production settings and an empty database.
    { name: "production", testDir: "production", timeout: 360_000 },
    // These change what every user sees, so they run after the others.
    { name: "company-wide", testDir: "company-wide", dependencies: ["screens", "flows"], workers: 1 },
  ],
  webServer: [
    {
      name: "API",
      cwd: "..",
      command: `${runInServer} python manage.py prepare_database --reset && npx concurrently --raw --kill-others "${runInServer} uvicorn config.asgi:application --port ${API_PORT} --lifespan off --timeout-keep-alive 120 --log-level warning" "${runInServer} celery --quiet --app config worker --concurrency 2"`,
      env: SERVER_ENVIRONMENT,
      url: `${API_URL}/api/v1/health`,
      timeout: 300_000,
      reuseExistingServer: !process.env.CI,
      gracefulShutdown: { signal: "SIGTERM", timeout: 5000 },
    },
    {
      name: "Preview",
      cwd: "../dev/preview",
      command: `npx expo export --platform web && npx sirv dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      url: PREVIEW_URL,
      timeout: 600_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
