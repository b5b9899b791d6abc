// A job is added inside the caller's transaction, so it exists only if that work commits.
import { json, sql } from "../database/sql.js";

const secondsFromNow = (seconds) => sql`clock_timestamp() + make_interval(secs => ${seconds})`;

const addJob = (db, task, payload, delaySeconds) =>
  db.run(sql`
    INSERT INTO jobs (task, payload, run_at)
    VALUES (${task}, ${json(payload)}, ${secondsFromNow(delaySeconds)})`);

export const queueMail = (db, mail) => addJob(db, "sendMail", mail, 0);

export const queueSecondAlert = (db, alert, { afterMinutes }) =>
  addJob(db, "repeatAlert", alert, afterMinutes * 60);

export const lockDueJob = (db) =>
  db.first(sql`
    SELECT id, task, payload, attempts FROM jobs
    WHERE run_at <= now()
    ORDER BY run_at
    LIMIT 1
    FOR UPDATE SKIP LOCKED`);

export const removeJob = (db, id) => db.run(sql`DELETE FROM jobs WHERE id = ${id}`);

export const postponeJob = (db, id, { seconds, reason }) =>
  db.run(sql`
    UPDATE jobs
    SET attempts = attempts + 1, last_error = ${reason}, run_at = ${secondsFromNow(seconds)}
    WHERE id = ${id}`);
