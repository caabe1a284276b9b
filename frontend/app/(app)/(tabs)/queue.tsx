export { QueueScreen as default } from "@/features/planning/queue/queue-screen";
