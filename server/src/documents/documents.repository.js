import { sql } from "../database/sql.js";

const DOCUMENTS = sql`
  SELECT documents.id, org_id AS "orgId", title, category, version, file_key AS "fileKey",
         media.content_type AS "contentType", review_date AS "reviewDate", status,
         regulation_refs AS "regulationRefs"
  FROM documents JOIN media ON media.key = file_key`;

export const findDocument = (db, orgId, id) =>
  db.first(sql`${DOCUMENTS} WHERE documents.id = ${id} AND org_id = ${orgId}`);

export const findActiveDocuments = (db, ids) =>
  db.all(sql`${DOCUMENTS} WHERE documents.id = ANY(${ids}) AND status = 'active'`);

/** Sending a document again corrects its details. Gives null if the id is another's. */
export const saveDocument = (db, document) =>
  db.first(sql`
    INSERT INTO documents (id, org_id, title, category, version, file_key, review_date, regulation_refs)
    VALUES (${document.id}, ${document.orgId}, ${document.title}, ${document.category},
            ${document.version}, ${document.fileKey}, ${document.reviewDate},
            ${document.regulationRefs})
    ON CONFLICT (id) DO UPDATE
    SET title = excluded.title, category = excluded.category, version = excluded.version,
        review_date = excluded.review_date, regulation_refs = excluded.regulation_refs
    WHERE documents.file_key = excluded.file_key
    RETURNING id`);

export const updateDocument = (db, { orgId, id, status, regulationRefs }) =>
  db.first(sql`
    UPDATE documents
    SET status = COALESCE(${status}, status),
        regulation_refs = COALESCE(${regulationRefs}, regulation_refs)
    WHERE id = ${id} AND org_id = ${orgId}
    RETURNING id`);
