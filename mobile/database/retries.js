// Outbox items and photo uploads wait and retry by the same columns.
import { addTime, MINUTE } from "@handrail/core/dates.js";
import sql from "sql-template-tag";

export const LONGEST_WAIT = 10 * MINUTE;

/** A try that is further off than the longest wait was planned by a clock that was wrong. */
export const isDue = (now) => sql`
  (next_try_at IS NULL OR next_try_at <= ${now} OR next_try_at > ${addTime(now, LONGEST_WAIT)})`;

export const failureColumns = ({ nextTryAt, message, code }) => sql`
  attempts = attempts + 1, next_try_at = ${nextTryAt}, last_error = ${message}, error_code = ${code}`;

export async function findNextTryAt(db) {
  const { at } = await db.first(sql`
    SELECT min(next_try_at) AS at FROM (
      SELECT next_try_at FROM outbox WHERE state = 'waiting'
      UNION ALL
      SELECT next_try_at FROM uploads WHERE state = 'pending'
    )`);
  return at;
}

export async function cutWaitsShort(db) {
  await db.run(sql`UPDATE outbox SET next_try_at = NULL WHERE next_try_at IS NOT NULL`);
  await db.run(sql`UPDATE uploads SET next_try_at = NULL WHERE state = 'pending'`);
}

export async function retryAfterReactivation(db) {
  const refused = sql`state = 'failed' AND error_code = 'deactivated'`;
  await db.run(sql`UPDATE outbox SET state = 'waiting', last_error = NULL WHERE ${refused}`);
  await db.run(sql`UPDATE uploads SET state = 'pending', last_error = NULL WHERE ${refused}`);
}
