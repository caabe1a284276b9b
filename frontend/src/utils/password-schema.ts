import { z } from "zod";

const MIN_PASSWORD_LENGTH = 10;

export const PASSWORD_HINT = `${MIN_PASSWORD_LENGTH} characters or more`;

/** The server also refuses common and all-digit passwords. */
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH, `Use ${PASSWORD_HINT}.`);
