export { NewCampaignScreen as default } from "@/features/campaigns/editor/campaign-editor-screens";
