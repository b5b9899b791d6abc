import { json, sql } from "../database/sql.js";

const WITH_LATEST_VERSION = sql`
  templates
  LEFT JOIN template_versions AS latest
    ON latest.template_id = templates.id AND latest.version = templates.version`;

const toTemplate = ({ content, ...row }) => ({ ...content, ...row });

/** A template as its builder sees it: the unpublished edits, or else the latest version. */
export async function findTemplate(db, orgId, id) {
  const row = await db.first(sql`
    SELECT templates.id, status, templates.version, draft IS NOT NULL AS "hasUnpublishedChanges",
           COALESCE(draft, latest.content) AS content
    FROM ${WITH_LATEST_VERSION}
    WHERE org_id = ${orgId} AND templates.id = ${id}`);
  return row && toTemplate(row);
}

export const listTemplates = (db, orgId) =>
  db.all(sql`
    SELECT templates.id, status, templates.version, draft IS NOT NULL AS "hasUnpublishedChanges",
           shown ->> 'name' AS name, shown ->> 'kind' AS kind,
           jsonb_array_length(shown -> 'questions') AS "questionCount"
    FROM ${WITH_LATEST_VERSION}, COALESCE(draft, latest.content) AS shown
    WHERE org_id = ${orgId}
    ORDER BY status = 'retired', lower(shown ->> 'name')`);

export async function findLatestVersions(db, ids) {
  const rows = await db.all(sql`
    SELECT templates.id, status, templates.version, latest.content
    FROM ${WITH_LATEST_VERSION}
    WHERE templates.id = ANY(${ids}) AND templates.version > 0`);
  return rows.map(toTemplate);
}

/** Each row is `{ id, template }`, because a version's own id is not its template's. */
export async function findVersionsById(db, ids) {
  const rows = await db.all(sql`
    SELECT id AS "versionId", template_id AS id, version, content
    FROM template_versions WHERE id = ANY(${ids})`);
  return rows.map(({ versionId, ...row }) => ({ id: versionId, template: toTemplate(row) }));
}

export async function findVersion(db, { orgId, templateId, templateVersion }) {
  const row = await db.first(sql`
    SELECT templates.id, versions.version, versions.content
    FROM template_versions AS versions
    JOIN templates ON templates.id = versions.template_id
    WHERE org_id = ${orgId} AND templates.id = ${templateId}
      AND versions.version = ${templateVersion}`);
  return row && toTemplate(row);
}

export const findVersionId = (db, { id, version }) =>
  db.first(
    sql`SELECT id FROM template_versions WHERE template_id = ${id} AND version = ${version}`,
  );

/** Gives null when the id belongs to another organisation. */
export const saveDraft = (db, { orgId, id, content }) =>
  db.first(sql`
    INSERT INTO templates (id, org_id, draft) VALUES (${id}, ${orgId}, ${json(content)})
    ON CONFLICT (id) DO UPDATE SET draft = excluded.draft WHERE templates.org_id = excluded.org_id
    RETURNING id`);

export async function turnDraftIntoVersion(db, id) {
  await db.run(sql`
    INSERT INTO template_versions (template_id, version, content)
    SELECT id, version + 1, draft FROM templates WHERE id = ${id}`);
  await db.run(sql`UPDATE templates SET version = version + 1, draft = NULL WHERE id = ${id}`);
}

export const setTemplateStatus = (db, id, status) =>
  db.run(sql`UPDATE templates SET status = ${status} WHERE id = ${id}`);
