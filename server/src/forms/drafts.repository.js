import { json, sql } from "../database/sql.js";
import { withUploads } from "../media/media.repository.js";

/**
 * What the server already holds under a form's id: a submission, a draft, both or neither. The
 * site that the form names comes with it, as every submission needs both.
 */
export const findStanding = (db, orgId, { id, siteId }) =>
  db.first(sql`
    SELECT COALESCE(forms.author_id, drafts.author_id) AS "authorId",
           COALESCE(forms.revision, 0) AS revision,
           forms.status,
           drafts.updated_at AS "draftUpdatedAt",
           drafts.id IS NOT NULL AND drafts.content IS NULL AS deleted,
           (SELECT json_build_object('name', name, 'regulator', sites.regulator)
            FROM sites WHERE sites.id = ${siteId} AND sites.org_id = ${orgId}) AS site
    FROM (SELECT ${id}::uuid AS id) AS wanted
    LEFT JOIN forms ON forms.id = wanted.id
    LEFT JOIN form_drafts AS drafts ON drafts.id = wanted.id`);

export async function findDrafts(db, authorId, ids) {
  const rows = await db.all(sql`
    SELECT content, ${withUploads(sql`content -> 'photos'`, sql`author_id`)} AS photos
    FROM form_drafts
    WHERE id = ANY(${ids}) AND author_id = ${authorId} AND content IS NOT NULL`);
  return rows.map(({ content, photos }) => ({ ...content, photos }));
}

/** With a null `content`, the draft is deleted. */
export const saveDraft = (db, { id, authorId, updatedAt, content }) =>
  db.run(sql`
    INSERT INTO form_drafts (id, author_id, updated_at, content)
    VALUES (${id}, ${authorId}, ${updatedAt}, ${content && json(content)})
    ON CONFLICT (id) DO UPDATE SET updated_at = excluded.updated_at, content = excluded.content`);

export const dropDraft = (db, id) => db.run(sql`DELETE FROM form_drafts WHERE id = ${id}`);
