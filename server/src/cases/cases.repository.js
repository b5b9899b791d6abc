import { json, sql } from "../database/sql.js";

export const insertFollowUp = (db, { formId, userId, entry, at, receivedAt }) =>
  db.run(sql`
    INSERT INTO follow_ups (form_id, id, user_id, entry, at, received_at)
    VALUES (${formId}, ${entry.id}, ${userId}, ${json(entry)}, ${at}, ${receivedAt})
    ON CONFLICT DO NOTHING`);

export async function findUrgentReasons(db, formId) {
  const row = await db.first(sql`SELECT urgent_reasons AS reasons FROM forms WHERE id = ${formId}`);
  return row.reasons;
}

export const saveAssessment = (db, formId, { severity, isOpen, openDuties, urgentReasons }) =>
  db.run(sql`
    UPDATE forms
    SET current_severity = ${severity}, case_open = ${isOpen},
        duty_due_at = ${openDuties[0]?.dueAt}, urgent_reasons = ${urgentReasons}
    WHERE id = ${formId}`);

export const setUrgentSince = (db, formId, urgentSince) =>
  db.run(sql`UPDATE forms SET urgent_since = ${urgentSince} WHERE id = ${formId}`);

export const setClosedAt = (db, formId, closedAt) =>
  db.run(sql`UPDATE forms SET closed_at = ${closedAt} WHERE id = ${formId}`);

export const setRegulator = (db, formId, regulator) =>
  db.run(sql`UPDATE forms SET regulator = ${regulator} WHERE id = ${formId}`);

export const listOpenCasesAt = (db, site) =>
  db.all(sql`
    SELECT id FROM forms WHERE org_id = ${site.orgId} AND site_id = ${site.id} AND case_open`);
