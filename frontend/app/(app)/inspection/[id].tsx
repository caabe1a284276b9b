export { InspectionRoute as default } from "@/features/inspections/result/inspection-screen";
