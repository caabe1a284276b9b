export { VehicleDetailRoute as default } from "@/features/admin/vehicles/vehicle-screens";
