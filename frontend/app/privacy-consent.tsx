export { PrivacyConsentScreen as default } from "@/features/auth/privacy-screens";
