export { EditHubRoute as default } from "@/features/admin/hubs/hub-editor";
