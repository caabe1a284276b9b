export { CampaignScreen as default } from "@/features/campaigns/detail/campaign-screen";
