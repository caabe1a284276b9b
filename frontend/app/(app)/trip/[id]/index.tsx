export { TripScreen as default } from "@/features/planning/trips/trip-screen";
