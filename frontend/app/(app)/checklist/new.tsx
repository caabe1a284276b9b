export { NewTemplateScreen as default } from "@/features/campaigns/templates/template-editor-screens";
