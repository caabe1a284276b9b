export { LocationEditor as default } from "@/features/admin/locations/location-editor";
