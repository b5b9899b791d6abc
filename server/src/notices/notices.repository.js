import { sql } from "../database/sql.js";

/** Gives the notice's id and its user's address, or null for a user who is not active. */
export const insertNotice = (db, userId, notice) =>
  db.first(sql`
    INSERT INTO notices (user_id, title, body, entity, entity_id, urgent, created_at)
    SELECT id, ${notice.title}, ${notice.body}, ${notice.entity}, ${notice.entityId},
           ${notice.urgent}, ${notice.createdAt}
    FROM users WHERE id = ${userId} AND active
    RETURNING id, (SELECT email FROM users WHERE users.id = user_id)`);

export const findNotices = (db, ids) =>
  db.all(sql`
    SELECT id, title, body, entity, entity_id AS "entityId", urgent, read,
           created_at AS "createdAt"
    FROM notices WHERE id = ANY(${ids})`);

export const markNoticesRead = (db, userId, ids) =>
  db.all(sql`
    UPDATE notices SET read = true
    WHERE user_id = ${userId} AND id = ANY(${ids}) AND NOT read
    RETURNING id`);
