export { AppLayout as default } from "@/shell/app-layout";

export const unstable_settings = { anchor: "(tabs)" };
