export { NewJourneyScreen as default } from "@/features/journeys/planning/editor/editor-screens";
