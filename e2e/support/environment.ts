import { existsSync } from "node:fs";
import path from "node:path";

export const API_PORT = process.env.E2E_API_PORT ?? "8100";
export const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? "8101";
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const COMPANY_TIME_ZONE = "Africa/Lagos";

/** Returns DATABASE_URL with `suffix` added to the database's name. */
export function buildDatabaseUrl(suffix: string) {
  const url = new URL(process.env.DATABASE_URL ?? "postgres://postgres@127.0.0.1:5432/siteway_dev");
  url.pathname += suffix;
  return url.href;
}

export const SERVER_ENVIRONMENT = {
  DJANGO_SETTINGS_MODULE: "dev.settings",
  DATABASE_URL: buildDatabaseUrl("_e2e"),
  REDIS_KEY_PREFIX: `siteway-e2e-${API_PORT}`,
  TIME_ZONE: COMPANY_TIME_ZONE,
  EMAIL_URL: "filemail:///var/e2e/mail",
  MEDIA_ROOT: "var/e2e/media",
  C_FORCE_ROOT: "true",
};

export function findChromium() {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  const candidates = ["chromium", "chromium-browser", "google-chrome"].flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error("Chromium is not on PATH. Install it or set CHROMIUM_PATH.");
  return executablePath;
}
