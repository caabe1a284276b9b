export { InspectionsScreen as default } from "@/features/inspections/list/inspections-screen";
