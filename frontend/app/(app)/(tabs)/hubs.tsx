export { HubListScreen as default } from "@/features/admin/hubs/hub-screens";
