export { SuggestionsScreen as default } from "@/features/planning/suggestions/suggestions-screen";
