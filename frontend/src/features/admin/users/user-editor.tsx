import { zodResolver } from "@hookform/resolvers/zod";
import { useRef, type ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";

import { api, useCreateUserMutation, useGetUserQuery, useUpdateUserMutation, type User } from "@/api/generated";
import { fetchQuery } from "@/api/paging";
import { useProfile } from "@/api/use-session";
import { FormTextField } from "@/components/text-field";
import { useAppDispatch } from "@/hooks/use-store";
import { navigateBack, navigateToTab } from "@/utils/navigation";

import { countWork } from "../planned-work/work-counts";
import { MAX_NAME_LENGTH } from "../records/field-schemas";
import { HubField } from "../records/hub-field";
import { EditorPlaceholder, RecordEditor, type SaveWarning } from "../records/record-editor";
import { useRouteId } from "../records/use-route-id";
import { EntitlementField, FirstSignInField, RolesField, SitesField } from "./user-fields";
import { buildUserFormValues, userSchema, type UserFields } from "./user-form";

const MAX_EMPLOYEE_NUMBER_LENGTH = 40;

const OWN_ROLE_WARNING: SaveWarning = {
  title: "Give up your administrator role?",
  message: "You lose these screens, and only another administrator can give the role back.",
};
const DRIVER_ROLE_WARNING: SaveWarning = {
  title: "Remove the driver role?",
  message: "Their planned work will need another driver.",
};

export function UserEditor({ user }: { user?: User }): ReactElement {
  const dispatch = useAppDispatch();
  const profile = useProfile();
  const [createUser] = useCreateUserMutation();
  const createAttemptCountRef = useRef(0);
  const [updateUser] = useUpdateUserMutation();
  const form = useForm({ resolver: zodResolver(userSchema), defaultValues: buildUserFormValues(user) });
  const { control } = form;
  const roles = useWatch({ control, name: "roles" });

  async function createRecord(fields: UserFields & { id: string }): Promise<void> {
    createAttemptCountRef.current += 1;
    await createUser({ userCreateRequest: fields }).unwrap();
    // An earlier attempt may have stored the user, and the server ignores the password of a repeated create.
    if (createAttemptCountRef.current > 1 && fields.password !== undefined) {
      await updateUser({ userId: fields.id, patchedUserUpdateRequest: { password: fields.password } }).unwrap();
    }
  }

  function isOwnAccessLost(fields: UserFields): boolean {
    return user?.id === profile.id && !fields.roles.includes("administrator");
  }

  async function findWarning(fields: UserFields): Promise<SaveWarning | undefined> {
    const work =
      user?.roles.includes("driver") && !fields.roles.includes("driver")
        ? await fetchQuery(dispatch, api.endpoints.getDriverPlannedWork, { userId: user.id })
        : undefined;
    if (isOwnAccessLost(fields)) return { ...OWN_ROLE_WARNING, work };
    return work && countWork(work) > 0 ? { ...DRIVER_ROLE_WARNING, work } : undefined;
  }

  return (
    <RecordEditor
      kind="user"
      subtitle={user?.name}
      form={form}
      formFieldByApiField={{ hub_id: "hub", location_ids: "locations" }}
      record={user && { ...user, location_ids: user.locations.map((location) => location.id) }}
      createRecord={createRecord}
      updateRecord={(userId, changes) => updateUser({ userId, patchedUserUpdateRequest: changes }).unwrap()}
      findWarning={findWarning}
      onSaved={(fields) => (isOwnAccessLost(fields) ? navigateToTab("/more") : navigateBack())}
    >
      <FormTextField
        control={control}
        name="name"
        label="Full name"
        hint="First name first"
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("email")}
      />
      <FormTextField
        control={control}
        name="email"
        label="Work email"
        icon="mail-outline"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("employee_number")}
      />
      <FormTextField
        control={control}
        name="employee_number"
        label="Employee number"
        icon="id-card-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_EMPLOYEE_NUMBER_LENGTH}
        enterKeyHint="done"
      />
      <RolesField control={control} />
      {roles.includes("requestor") && <EntitlementField control={control} />}
      {roles.includes("clerk") && <SitesField control={control} />}
      <HubField control={control} name="hub" hint="The queue that they plan" isOptional={!roles.includes("planner")} />
      {!user && <FirstSignInField control={control} />}
    </RecordEditor>
  );
}

export function EditUserRoute(): ReactElement {
  const query = useGetUserQuery({ userId: useRouteId() });
  const user = query.currentData;
  return user ? <UserEditor key={user.id} user={user} /> : <EditorPlaceholder kind="user" query={query} />;
}
