export { EditVehicleRoute as default } from "@/features/admin/vehicles/vehicle-editor";
