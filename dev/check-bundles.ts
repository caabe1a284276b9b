// Exports the Android and iOS bundles, and fails if either contains development tooling.
import { execSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const DEVELOPMENT_SOURCE = /^\/?(dev|frontend\/src\/testing)\//;
const ENTRY_SOURCE = /^\/?frontend\/index\.tsx$/;

// Metro caches EXPO_PUBLIC_* values, so the export clears its cache.
execSync("npx expo export --platform android --platform ios --source-maps --no-bytecode --clear", {
  cwd: "frontend",
  stdio: "inherit",
  env: { ...process.env, EXPO_PUBLIC_API_URL: "https://siteway.example.com" },
});

for (const platform of ["android", "ios"]) {
  const directory = path.join("frontend/dist/_expo/static/js", platform);
  const sources = readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap(
      (fileName) => (JSON.parse(readFileSync(path.join(directory, fileName), "utf8")) as { sources: string[] }).sources,
    );
  if (!sources.some((source) => ENTRY_SOURCE.test(source))) {
    throw new Error(`The ${platform} source map does not list frontend/index.tsx; its path format has changed`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains development files: ${developmentSources.join(", ")}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
