export { RidesScreen as default } from "@/features/commute-requests/home/rides-screen";
