export { EditTemplateScreen as default } from "@/features/campaigns/templates/template-editor-screens";
