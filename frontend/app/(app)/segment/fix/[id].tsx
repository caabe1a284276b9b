export { FixEventScreen as default } from "@/features/journeys/recording/fix-event-screen";
