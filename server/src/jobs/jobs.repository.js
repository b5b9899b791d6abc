// A job is added inside the caller's transaction, so it exists only if that work commits.
import { json, sql } from "../database/sql.js";

export const queueMail = (db, mail) =>
  db.run(sql`SELECT 1 FROM graphile_worker.add_job('sendMail', ${json(mail)}::json)`);

export const queueSecondAlert = (db, alert, runAt) =>
  db.run(sql`
    SELECT 1 FROM graphile_worker.add_job('repeatAlert', ${json(alert)}::json, run_at => ${runAt})`);
