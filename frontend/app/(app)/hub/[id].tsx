export { HubDetailRoute as default } from "@/features/admin/hubs/hub-screens";
