export { VehicleEditor as default } from "@/features/admin/vehicles/vehicle-editor";
