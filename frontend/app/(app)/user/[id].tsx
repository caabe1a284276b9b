export { UserDetailRoute as default } from "@/features/admin/users/user-detail-screen";
