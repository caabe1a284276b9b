export { NewRequestScreen as default } from "@/features/commute-requests/booking/new-request-screen";
