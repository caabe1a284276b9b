export { UserEditor as default } from "@/features/admin/users/user-editor";
