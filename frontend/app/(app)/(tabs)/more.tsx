export { MoreScreen as default } from "@/features/auth/more-screen";
