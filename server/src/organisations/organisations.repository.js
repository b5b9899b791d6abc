import { sql } from "../database/sql.js";

const ORGANISATION_COLUMNS = sql`id, name, time_zone AS "timeZone", created_at AS "createdAt"`;

export const findOrganisations = (db, ids) =>
  db.all(sql`SELECT ${ORGANISATION_COLUMNS} FROM organisations WHERE id = ANY(${ids})`);

export async function insertOrganisation(db, { id, name, timeZone }) {
  const organisation = await db.first(sql`
    INSERT INTO organisations (id, name, time_zone) VALUES (${id}, ${name}, ${timeZone})
    RETURNING ${ORGANISATION_COLUMNS}`);
  await db.run(sql`INSERT INTO change_counters (org_id) VALUES (${id})`);
  return organisation;
}
