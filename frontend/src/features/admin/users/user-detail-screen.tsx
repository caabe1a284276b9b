import type { ReactElement } from "react";

import { api, useGetDriverPlannedWorkQuery, useGetUserQuery, useUpdateUserMutation, type User } from "@/api/generated";
import { fetchQuery } from "@/api/paging";
import { useProfile } from "@/api/use-session";
import { RowGroup } from "@/components/card";
import { useAppDispatch } from "@/hooks/use-store";

import { PlannedWorkSection } from "../planned-work/planned-work-list";
import { ActivationButton } from "../records/activation-button";
import { PropertyRow, RecordDetail } from "../records/record-detail";
import { useRouteId } from "../records/use-route-id";
import { SignInSection } from "./sign-in-section";
import { summarizeUser } from "./user-summary";

function UserProperties({ user }: { user: User }): ReactElement {
  const siteNames = user.locations.map((location) => location.name).join(", ");
  return (
    <RowGroup>
      <PropertyRow icon="mail-outline" label="Work email" value={user.email} />
      <PropertyRow icon="id-card-outline" label="Employee number" value={user.employee_number} />
      {user.roles.includes("clerk") && (
        <PropertyRow icon="location-outline" label="Sites" value={siteNames || "None, so they see no loads"} />
      )}
      {user.roles.includes("requestor") && (
        <PropertyRow
          icon="bus-outline"
          label="Free commuting"
          value={user.is_commute_entitled ? "Can request rides" : "Not entitled"}
        />
      )}
    </RowGroup>
  );
}

export function UserDetailScreen({ id: userId }: { id: string }): ReactElement {
  const dispatch = useAppDispatch();
  const isOwnAccount = useProfile().id === userId;
  const query = useGetUserQuery({ userId });
  const plannedWork = useGetDriverPlannedWorkQuery({ userId }).currentData;
  const [updateUser] = useUpdateUserMutation();
  return (
    <RecordDetail<User> kind="user" query={query} summarizeRecord={summarizeUser}>
      {(user) => (
        <>
          <UserProperties user={user} />
          {user.is_active && <SignInSection user={user} isOwnAccount={isOwnAccount} />}
          <PlannedWorkSection work={plannedWork} />
          {!isOwnAccount && (
            <ActivationButton
              kind="user"
              name={user.name}
              isActive={user.is_active}
              updateRecord={(changes) => updateUser({ userId, patchedUserUpdateRequest: changes }).unwrap()}
              fetchPlannedWork={() => fetchQuery(dispatch, api.endpoints.getDriverPlannedWork, { userId })}
            />
          )}
        </>
      )}
    </RecordDetail>
  );
}

export function UserDetailRoute(): ReactElement {
  return <UserDetailScreen id={useRouteId()} />;
}
