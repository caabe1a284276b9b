export { DefectRoute as default } from "@/features/inspections/defects/defect-screen";
