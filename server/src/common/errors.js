// Every way in which the server says no. Each message is fit to show to the user.
import { MEGABYTE } from "@handrail/core/limits.js";
import { countOf } from "@handrail/core/text.js";

const MOST_FIELDS_NAMED = 50;

export class Refusal extends Error {
  constructor(status, code, message, fields) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

/** Input of the wrong shape, from a schema's issues. */
export function malformed(issues) {
  const fields = {};
  for (const { path, message } of issues.slice(0, MOST_FIELDS_NAMED)) {
    fields[path.join(".") || "body"] ??= message;
  }
  const [[field, message]] = Object.entries(fields);
  return new Refusal(400, "invalid", `${message} (${field})`, fields);
}

/** Input of the right shape that breaks a rule. `fields` maps each field to its message. */
export const invalid = (fields, message = Object.values(fields)[0]) =>
  new Refusal(422, "invalid", message, fields);

export const unreadable = (status = 400) =>
  new Refusal(status, "unreadable", "The request could not be read. Check its format.");

export const wrongCode = () =>
  new Refusal(401, "wrong_code", "That code is wrong or has expired. Ask for a new one.");

export const wrongPassword = () =>
  new Refusal(401, "wrong_password", "That e-mail address and password do not match.");

export const signedOut = () => new Refusal(401, "signed_out", "Sign in to continue.");

export const deactivated = () =>
  new Refusal(403, "deactivated", "Your account has been deactivated. Tell your supervisor.");

export const noOrganisation = () =>
  new Refusal(403, "no_organisation", "Join or set up an organisation first.");

export const forbidden = (message = "Your role does not allow this.") =>
  new Refusal(403, "forbidden", message);

export const notFound = (thing) => new Refusal(404, "not_found", `This ${thing} was not found.`);

export const conflict = (message) => new Refusal(409, "conflict", message);

export const photosToCome = (count) =>
  new Refusal(409, "photos_to_come", `${countOf(count, "photo")} still to come.`);

export function tooLarge(thing, bytes) {
  const limit = bytes >= MEGABYTE ? `${bytes / MEGABYTE} MB` : `${bytes / 1024} KB`;
  return new Refusal(413, "too_large", `This ${thing} is too large. The limit is ${limit}.`);
}

export const wrongFileType = (allowed) =>
  new Refusal(415, "wrong_file_type", `This file is not ${allowed}.`);

export function tooManyTries(seconds) {
  const wait = countOf(Math.ceil(seconds / 60), "minute");
  const refusal = new Refusal(429, "too_many_tries", `Too many tries. Try again in ${wait}.`);
  return Object.assign(refusal, { retryAfter: seconds });
}

export const serverFault = () =>
  new Refusal(500, "server_fault", "Something went wrong on the server. Try again shortly.");

export const mailDown = () =>
  new Refusal(503, "mail_down", "The e-mail could not be sent. Try again shortly.");
