export { AssignedJourneyScreen as default } from "@/features/journeys/recording/assigned-journey-screen";
