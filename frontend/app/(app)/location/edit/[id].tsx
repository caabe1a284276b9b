export { EditLocationRoute as default } from "@/features/admin/locations/location-editor";
