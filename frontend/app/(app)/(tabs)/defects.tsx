export { DefectsScreen as default } from "@/features/inspections/defects/defects-screen";
