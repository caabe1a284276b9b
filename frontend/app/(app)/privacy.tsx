export { PrivacyNoticeScreen as default } from "@/features/auth/privacy-screens";
