export { ReassignTripScreen as default } from "@/features/planning/builder/edit-trip-screens";
