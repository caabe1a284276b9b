import type { Control } from "react-hook-form";
import { z } from "zod";

import type { Role, User } from "@/api/generated";
import { newPasswordSchema, PASSWORD_HINT } from "@/utils/password-schema";
import { ROLES } from "@/widgets/roles";

import { choiceSchema, getHubChoice, nameSchema } from "../records/field-schemas";

export const ALL_ROLES = Object.keys(ROLES) as Role[];

export const PASSWORD_FIELD_PROPS = {
  label: "Password",
  hint: PASSWORD_HINT,
  icon: "lock-closed-outline",
  isPassword: true,
  // The password is another person's, so the administrator's password manager must not fill or store it.
  autoComplete: "off",
} as const;

export const userSchema = z
  .object({
    name: nameSchema,
    email: z.string().trim().toLowerCase().pipe(z.email("Enter an email address, such as name@company.com.")),
    employee_number: z.string().trim().min(1, "Enter the employee number."),
    roles: z.array(z.enum(ALL_ROLES)).min(1, "Choose at least one role."),
    hub: choiceSchema.nullable(),
    locations: z.array(choiceSchema),
    is_commute_entitled: z.boolean(),
    /** Null invites a new user by email, and keeps the password of an existing one. */
    password: newPasswordSchema.nullable(),
  })
  .transform(({ hub, locations, password, ...fields }) => ({
    ...fields,
    hub_id: hub?.id ?? null,
    location_ids: fields.roles.includes("clerk") ? locations.map((location) => location.id) : [],
    ...(password !== null && { password }),
  }));

type UserFormValues = z.input<typeof userSchema>;
export type UserFields = z.output<typeof userSchema>;
export type UserFormControl = Control<UserFormValues, unknown, UserFields>;

export function buildUserFormValues(user: User | undefined): UserFormValues {
  return {
    name: user?.name ?? "",
    email: user?.email ?? "",
    employee_number: user?.employee_number ?? "",
    roles: user?.roles ?? [],
    hub: getHubChoice(user),
    locations: user?.locations.map(({ id, name }) => ({ id, name })) ?? [],
    is_commute_entitled: user?.is_commute_entitled ?? false,
    password: null,
  };
}
