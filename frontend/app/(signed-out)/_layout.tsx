export { SignedOutLayout as default } from "@/shell/signed-out-layout";

export const unstable_settings = { anchor: "sign-in" };
