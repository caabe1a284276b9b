export { RequestDetailRoute as default } from "@/features/commute-requests/detail/request-detail-screen";
