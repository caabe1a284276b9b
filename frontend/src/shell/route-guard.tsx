import type { ReactElement, ReactNode } from "react";

import type { Role } from "@/api/generated";
import { useProfile } from "@/api/use-session";
import { ROLES } from "@/widgets/roles";

import { UnavailableScreen } from "./fallback-screens";

const COMMON_ROUTES = ["(tabs)", "index", "inbox", "notifications", "saved-records", "change-password", "privacy"];

/** The first path segment of the routes that each role opens beside its tabs. */
const ROUTES_BY_ROLE: Record<Role, string[]> = {
  requestor: ["request"],
  planner: ["trip", "suggestion", "journey"],
  driver: ["driver-trip", "assigned-journey", "segment"],
  clerk: ["assigned-journey", "segment"],
  inspector: ["inspect", "inspection", "defect", "vehicle-history"],
  campaign_owner: ["campaign", "checklist", "inspection", "defect", "vehicle-history"],
  manager: [],
  administrator: ["user", "vehicle", "location", "hub", "import", "privacy-editor"],
};

/** Keeps a link from opening a screen of a role that the user lacks. The server checks every call as well. */
export function RouteGuard({ routeName, children }: { routeName: string; children: ReactNode }): ReactElement {
  const { roles } = useProfile();
  const allowedRoutes = [
    ...COMMON_ROUTES,
    ...roles.flatMap((role) => [...ROLES[role].tabNames, ...ROUTES_BY_ROLE[role]]),
  ];
  const [firstSegment = ""] = routeName.split("/");
  return allowedRoutes.includes(firstSegment) ? <>{children}</> : <UnavailableScreen />;
}
