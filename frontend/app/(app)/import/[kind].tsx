export { ImportGuideScreen as default } from "@/features/admin/import/import-guide-screen";
