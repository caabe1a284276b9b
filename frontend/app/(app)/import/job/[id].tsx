export { ImportJobScreen as default } from "@/features/admin/import/import-job-screen";
