export { InboxTab as default } from "@/features/notifications/inbox-screen";
