export { UserListScreen as default } from "@/features/admin/users/user-list-screen";
