export { VehicleListScreen as default } from "@/features/admin/vehicles/vehicle-screens";
