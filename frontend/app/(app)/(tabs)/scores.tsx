export { ScoresScreen as default } from "@/features/driving/scores/scores-screen";
