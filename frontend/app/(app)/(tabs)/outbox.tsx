export { OutboxTab as default } from "@/features/outbox/outbox-screen";
