export { TripsScreen as default } from "@/features/planning/trips/trips-screen";
