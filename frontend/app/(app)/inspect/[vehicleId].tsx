export { InspectionFormRoute as default } from "@/features/inspections/form/inspection-form-screen";
