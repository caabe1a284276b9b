import type { ReactElement } from "react";

import { api, useGetUserCountsQuery, type ListUsersApiArg, type Role, type UserCounts } from "@/api/generated";
import { usePagedQuery } from "@/api/paging";
import { formatNumber, joinDetails } from "@/utils/format-text";

import { RecordList } from "../records/record-list";
import { useListCriteria, type ListFilter } from "../records/use-list-criteria";
import { UserDetailScreen } from "./user-detail-screen";
import { SHORT_LABEL_BY_ROLE, summarizeUser } from "./user-summary";

const USER_FILTERS: ListFilter<ListUsersApiArg>[] = [
  ...Object.entries(SHORT_LABEL_BY_ROLE).map(([role, label]) => ({
    label: `${label}s`,
    value: { role: role as Role },
  })),
  { label: "Invited", value: { status: "invited" } },
  { label: "Inactive", value: { status: "inactive" } },
];

function describeCounts(counts: UserCounts): string {
  const describeCount = (count: number, status: string): string | false =>
    count > 0 && `${formatNumber(count)} ${status}`;
  const countsText = joinDetails(
    describeCount(counts.active_count - counts.invited_count, "active"),
    describeCount(counts.invited_count, "invited"),
  );
  return countsText || describeCount(counts.inactive_count, "inactive") || "None found";
}

export function UserListScreen(): ReactElement {
  const criteria = useListCriteria(USER_FILTERS);
  const query = usePagedQuery(api.endpoints.listUsers, criteria.argument, { topics: ["users"] });
  const counts = useGetUserCountsQuery(criteria.argument).data;
  return (
    <RecordList
      kind="user"
      countsText={counts && describeCounts(counts)}
      criteria={criteria}
      query={query}
      summarizeRecord={summarizeUser}
      DetailScreen={UserDetailScreen}
    />
  );
}
