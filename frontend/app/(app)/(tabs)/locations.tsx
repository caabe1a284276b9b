export { LocationListScreen as default } from "@/features/admin/locations/location-screens";
