export { UnavailableScreen as default } from "@/shell/fallback-screens";
