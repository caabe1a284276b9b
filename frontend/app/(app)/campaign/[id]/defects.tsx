export { CampaignDefectsScreen as default } from "@/features/inspections/defects/campaign-defects-screen";
