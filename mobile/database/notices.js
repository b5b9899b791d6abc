import sql from "sql-template-tag";
import { json, recordOf } from "./json.js";

const NOTICES_LISTED = 200;

export async function hasNotice(db, id) {
  return (await db.first(sql`SELECT 1 FROM notices WHERE id = ${id}`)) !== null;
}

/** A notice that was read on this phone stays read, also before the server has heard of it. */
export const saveNotice = (db, notice) =>
  db.run(sql`
    INSERT INTO notices VALUES (${notice.id}, ${notice.createdAt}, ${notice.read}, ${json(notice)})
    ON CONFLICT (id) DO UPDATE SET is_read = is_read OR excluded.is_read`);

export async function listNotices(db) {
  const rows = await db.all(sql`
    SELECT record, is_read AS isRead FROM notices ORDER BY created_at DESC LIMIT ${NOTICES_LISTED}`);
  return rows.map((row) => ({ ...recordOf(row), read: Boolean(row.isRead) }));
}

export async function listUnreadNoticeIds(db) {
  const rows = await db.all(sql`SELECT id FROM notices WHERE NOT is_read`);
  return rows.map((row) => row.id);
}

export const markNoticesRead = (db, ids) =>
  db.run(
    sql`UPDATE notices SET is_read = 1 WHERE id IN (SELECT value FROM json_each(${json(ids)}))`,
  );
