export { LocationDetailRoute as default } from "@/features/admin/locations/location-screens";
