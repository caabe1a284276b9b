export { CrashScreen as ErrorBoundary } from "@/shell/fallback-screens";
export { RootLayout as default } from "@/shell/root-layout";
