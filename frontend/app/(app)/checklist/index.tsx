export { TemplateListScreen as default } from "@/features/campaigns/templates/template-list-screen";
