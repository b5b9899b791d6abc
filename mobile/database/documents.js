import sql from "sql-template-tag";
import { json, recordOf } from "./json.js";

export function receiveDocument(db, id, record) {
  if (!record) return db.run(sql`DELETE FROM documents WHERE id = ${id}`);
  return db.run(sql`
    INSERT INTO documents (id, record) VALUES (${id}, ${json(record)})
    ON CONFLICT (id) DO UPDATE SET record = excluded.record`);
}

/** `fileName` is set for those that are available offline. */
export async function listDocuments(db) {
  const rows = await db.all(sql`
    SELECT record, file_name AS fileName FROM documents ORDER BY record ->> 'title' COLLATE NOCASE`);
  return rows.map((row) => ({ ...recordOf(row), fileName: row.fileName }));
}

export const setDocumentFile = (db, id, fileName) =>
  db.run(sql`UPDATE documents SET file_name = ${fileName} WHERE id = ${id}`);
