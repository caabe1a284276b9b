export { JourneyDetailRoute as default } from "@/features/journeys/planning/detail/journey-detail-screen";
