import { resolve } from "node:path";
import { z } from "zod";

const required = (meaning) => z.string(`is missing. Set it to ${meaning}.`).trim().min(1);

const settings = z.object({
  DATABASE_URL: required("PostgreSQL's address, postgres://user:password@host:5432/name"),
  SMTP_URL: required("the mail server's address, smtps://user:password@host:465").regex(
    /^smtps?:\/\//,
    "must start with smtp:// or smtps://.",
  ),
  MAIL_FROM: required("the address that e-mail is sent from"),
  MEDIA_DIR: required("the folder that holds photos and documents"),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number("must be a port number.").int().min(0).max(65535).default(3000),
  TRUSTED_PROXIES: z.coerce.number("must be a count, such as 1.").int().min(0).default(0),
});

/** Gives `{ config }`, or a `{ problem }` that names each setting that is missing or wrong. */
export function readConfig(environment) {
  const { data, error } = settings.safeParse(environment);
  if (error) {
    return { problem: error.issues.map(({ path, message }) => `${path} ${message}`).join("\n") };
  }
  return {
    config: {
      databaseUrl: data.DATABASE_URL,
      smtpUrl: data.SMTP_URL,
      mailFrom: data.MAIL_FROM,
      mediaDir: resolve(data.MEDIA_DIR),
      host: data.HOST,
      port: data.PORT,
      trustedProxies: data.TRUSTED_PROXIES,
    },
  };
}
