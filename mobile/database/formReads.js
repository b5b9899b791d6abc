import sql from "sql-template-tag";
import { recordOf } from "./json.js";

const NOT_ON_SERVER = { revision: 0, receivedAt: null, closedAt: null, history: [], followUps: [] };

const SYNC_STATE = sql`
  CASE
    WHEN EXISTS (SELECT 1 FROM outbox WHERE entity_id = forms.id AND state = 'conflict')
      THEN 'conflict'
    WHEN EXISTS (SELECT 1 FROM outbox WHERE entity_id = forms.id) THEN 'pending'
    WHEN is_edited OR change_number IS NULL THEN 'local'
    WHEN EXISTS (SELECT 1 FROM uploads WHERE record_id = forms.id AND state <> 'uploaded')
      THEN 'pending'
    ELSE 'synced'
  END`;

const SUMMARY_COLUMNS = sql`
  id, template_id AS templateId, template_version AS templateVersion, template_name AS templateName,
  kind, status, base_revision AS baseRevision, score, passed, created_at AS createdAt,
  updated_at AS updatedAt, submitted_at AS submittedAt, step, details, ${SYNC_STATE} AS syncState`;

const toSummary = ({ details, passed, ...row }) => ({
  ...row,
  ...JSON.parse(details),
  passed: passed === null ? null : Boolean(passed),
});

export async function findServerCopy(db, id) {
  return recordOf(await db.first(sql`SELECT record FROM server_copies WHERE form_id = ${id}`));
}

/** The form as it stands on this phone, with the history that the server last sent. */
export async function findForm(db, id) {
  const row = await db.first(sql`
    SELECT ${SUMMARY_COLUMNS}, photos FROM forms WHERE id = ${id} AND NOT is_hidden`);
  if (!row) return null;
  const answers = await db.all(sql`
    SELECT id, question_id AS questionId, value, note FROM answers WHERE form_id = ${id}`);
  const serverCopy = await findServerCopy(db, id);
  return {
    ...NOT_ON_SERVER,
    ...serverCopy,
    ...toSummary(row),
    photos: JSON.parse(row.photos),
    answers,
  };
}

export async function listDrafts(db) {
  const rows = await db.all(sql`
    SELECT ${SUMMARY_COLUMNS},
           (SELECT record -> 'history' FROM server_copies WHERE form_id = id) AS history
    FROM forms
    WHERE status IN ('draft', 'returned') AND NOT is_hidden
    ORDER BY updated_at DESC`);
  return rows.map((row) => ({ ...toSummary(row), history: JSON.parse(row.history ?? "[]") }));
}

export async function listSentForms(db, limit) {
  const rows = await db.all(sql`
    SELECT ${SUMMARY_COLUMNS} FROM forms
    WHERE status NOT IN ('draft', 'returned') AND NOT is_hidden
    ORDER BY updated_at DESC
    LIMIT ${limit}`);
  return rows.map(toSummary);
}

export const listEditedForms = (db) =>
  db.all(sql`SELECT id FROM forms WHERE is_edited AND NOT is_hidden`);

export const findOpenForm = (db) =>
  db.first(sql`
    SELECT id FROM forms WHERE status IN ('draft', 'returned') AND is_open AND NOT is_hidden
    ORDER BY updated_at DESC`);

export async function findLastSiteId(db) {
  const row = await db.first(sql`
    SELECT details ->> 'siteId' AS siteId FROM forms ORDER BY updated_at DESC LIMIT 1`);
  return row?.siteId ?? null;
}
