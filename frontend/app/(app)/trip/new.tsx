export { NewTripScreen as default } from "@/features/planning/builder/new-trip-screens";
