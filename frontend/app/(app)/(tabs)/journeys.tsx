export { JourneyListScreen as default } from "@/features/journeys/planning/list/journey-list-screen";
