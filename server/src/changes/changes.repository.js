import { sql } from "../database/sql.js";
import { EVERYONE } from "../database/transaction.js";

export const readCounter = (db, orgId) =>
  db.first(sql`SELECT value AS counter, epoch FROM change_counters WHERE org_id = ${orgId}`);

export function listChanges(db, user, { since, limit }) {
  // Each audience is limited by itself, so a page costs the same however much lies beyond it.
  const changesFor = (audience) => sql`
    SELECT entity, entity_id AS "entityId", number
    FROM changes
    WHERE org_id = ${user.orgId} AND audience = ${audience} AND number > ${since}
    ORDER BY number
    LIMIT ${limit}`;

  return db.all(sql`
    (${changesFor(EVERYONE)}) UNION ALL (${changesFor(user.id)}) ORDER BY number LIMIT ${limit}`);
}
