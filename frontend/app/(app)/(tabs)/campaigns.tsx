export { CampaignListScreen as default } from "@/features/campaigns/list/campaign-list-screen";
