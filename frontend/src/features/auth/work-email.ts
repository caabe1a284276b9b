import { z } from "zod";

export const workEmailSchema = z.string().trim().pipe(z.email("Enter your work email address."));

export const WORK_EMAIL_FIELD_PROPS = {
  label: "Work email",
  icon: "mail-outline",
  inputMode: "email",
  autoComplete: "username",
  autoCapitalize: "none",
  autoCorrect: false,
} as const;
