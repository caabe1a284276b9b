export { VehicleHistoryScreen as default } from "@/features/inspections/vehicle-history-screen";
