export { PrivacyEditorScreen as default } from "@/features/admin/privacy-editor-screen";
