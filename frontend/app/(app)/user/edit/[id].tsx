export { EditUserRoute as default } from "@/features/admin/users/user-editor";
