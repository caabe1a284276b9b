import { z } from "zod";

export const MAX_NAME_LENGTH = 120;

export const nameSchema = z.string().trim().min(1, "Enter a name.");

/** A record that was chosen in a picker. */
export const choiceSchema = z.object({ id: z.string(), name: z.string() });

export type Choice = z.infer<typeof choiceSchema>;

export const requiredHubSchema = choiceSchema.nullable().pipe(z.object(choiceSchema.shape, "Choose a hub."));

export function getHubChoice(record: { hub_id: string | null; hub_name: string | null } | undefined): Choice | null {
  return record?.hub_id && record.hub_name ? { id: record.hub_id, name: record.hub_name } : null;
}
