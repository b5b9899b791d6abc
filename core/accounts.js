import { IANAZone } from "luxon";
import { z } from "zod";
import { email, id, listOf, oneOf, optionalText, requiredText } from "./fields.js";
import { LIMITS } from "./limits.js";
import { siteSchema } from "./sites.js";

/** From least to most: each role may do all that the one before it may. */
export const ROLES = {
  worker: "Worker",
  supervisor: "Supervisor",
  manager: "Manager",
  admin: "Admin",
};

export const CODE_DIGITS = 6;

const CODE_MESSAGE = `Enter the ${CODE_DIGITS} digits from the e-mail.`;

const code = z
  .string(CODE_MESSAGE)
  .overwrite((text) => text.replace(/[\s-]/g, ""))
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), CODE_MESSAGE);

const password = z.string("Enter a password.").max(200, "Use at most 200 characters.");

export const codeRequestSchema = z.object({ email });

export const passwordSignInSchema = z.object({
  email,
  password: password.min(1, "Enter your password."),
});

export const signInSchema = z
  .object({ email, code: code.optional(), password: password.optional() })
  .refine((body) => Boolean(body.code) !== Boolean(body.password), {
    path: ["code"],
    error: "Give either a code or a password.",
  });

export const refreshSchema = z.object({ refreshToken: z.string("Give the refresh token.") });

export const newPasswordSchema = z.object({
  password: password.min(8, "Use at least 8 characters."),
});

export const nameSchema = z.object({ name: requiredText("Enter your name.") });

export const mySitesSchema = z.object({ siteIds: listOf(id, { limit: 1000, noun: "sites" }) });

export const organisationSchema = z.object({
  name: requiredText("Enter the organisation's name."),
  timeZone: requiredText("Give a time zone.").refine(
    (zone) => IANAZone.isValidZone(zone),
    "Give a time zone such as Europe/London.",
  ),
  site: siteSchema,
});

export const invitationSchema = z.object({
  email,
  name: optionalText(LIMITS.nameCharacters),
  role: oneOf(ROLES),
});

export const userChangeSchema = z.object({
  role: oneOf(ROLES).optional(),
  active: z.boolean().optional(),
});
