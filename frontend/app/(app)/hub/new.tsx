export { HubEditor as default } from "@/features/admin/hubs/hub-editor";
