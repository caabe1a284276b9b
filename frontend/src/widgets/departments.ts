import type { OwnerDepartment } from "@/api/generated";

export const LABEL_BY_DEPARTMENT: Record<OwnerDepartment, string> = { workshop: "Workshop", hse: "HSE" };
