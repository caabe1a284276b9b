export { SegmentRoute as default } from "@/features/journeys/recording/segment-screen";
