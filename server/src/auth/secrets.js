import { hash, randomBytes, randomInt } from "node:crypto";
import { CODE_DIGITS } from "@handrail/core/accounts.js";
import argon2 from "argon2";

// OWASP's least settings for Argon2id.
const ARGON_SETTINGS = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

export const newToken = () => randomBytes(32).toString("base64url");

/** A token is too long to guess, so a fast hash is enough for it. */
export const hashToken = (token) => hash("sha256", token);

export const newCode = () => String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, "0");

// Keyboards differ in how they compose an accented letter.
const normalised = (secret) => secret.normalize("NFKC");

export const hashSecret = (secret) => argon2.hash(normalised(secret), ARGON_SETTINGS);

export async function matchesSecret(storedHash, secret) {
  if (storedHash) return argon2.verify(storedHash, normalised(secret));
  // Takes as long as a real check, so that timing does not reveal who has an account.
  await hashSecret(secret);
  return false;
}
