import { usePathname } from "expo-router";
import { useEffect } from "react";

import { roleSelected } from "@/api/session-slice";
import { useSession } from "@/api/use-session";
import { useAppDispatch } from "@/hooks/use-store";
import { ROLES } from "@/widgets/roles";

/** Selects a role that has the open tab. A link, or going back from a notification, can open a tab of another role. */
export function useRoleOfOpenTab(): void {
  const dispatch = useAppDispatch();
  const { profile, activeRole } = useSession();
  const pathname = usePathname();
  const matchingRoles = profile.roles.filter((role) => ROLES[role].tabNames.some((name) => pathname === `/${name}`));
  const nextRole = matchingRoles.includes(activeRole) ? undefined : matchingRoles[0];

  useEffect(() => {
    if (nextRole) dispatch(roleSelected(nextRole));
  }, [dispatch, nextRole]);
}
