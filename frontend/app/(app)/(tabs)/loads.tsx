export { LoadsScreen as default } from "@/features/journeys/recording/loads-screen";
