import type { Role, User, UserStatus } from "@/api/generated";
import type { PillProps } from "@/components/pill";
import { formatCount, joinDetails } from "@/utils/format-text";

import { INACTIVE_PILL, type RecordSummary } from "../records/record-row";

export const SHORT_LABEL_BY_ROLE: Record<Role, string> = {
  driver: "Driver",
  planner: "Planner",
  clerk: "Clerk",
  inspector: "Inspector",
  requestor: "Employee",
  campaign_owner: "Campaign owner",
  manager: "Manager",
  administrator: "Administrator",
};

const PILL_BY_STATUS: Partial<Record<UserStatus, PillProps>> = {
  invited: { label: "Invited", tone: "warning" },
  inactive: INACTIVE_PILL,
};

function describeWorkplace({ locations, hub_name: hubName }: User): string | null {
  return locations.length > 1 ? formatCount(locations.length, "site") : (locations[0]?.name ?? hubName);
}

export function summarizeUser(user: User): RecordSummary {
  const roleLabels = user.roles.map((role) => SHORT_LABEL_BY_ROLE[role]);
  return {
    name: user.name,
    details: joinDetails(roleLabels.join(", "), describeWorkplace(user)),
    pill: PILL_BY_STATUS[user.status],
  };
}
