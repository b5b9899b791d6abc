import sql from "sql-template-tag";
import { json, recordOf } from "./json.js";

export const saveSite = (db, site) =>
  db.run(sql`INSERT OR REPLACE INTO sites VALUES (${site.id}, ${json(site)})`);

export async function listSites(db) {
  const rows = await db.all(
    sql`SELECT record FROM sites ORDER BY record ->> 'name' COLLATE NOCASE`,
  );
  return rows.map(recordOf);
}

export const savePerson = (db, person) =>
  db.run(sql`INSERT OR REPLACE INTO people VALUES (${person.id}, ${json(person)})`);

export async function findPerson(db, id) {
  return recordOf(await db.first(sql`SELECT record FROM people WHERE id = ${id}`));
}

export async function listPeople(db) {
  const rows = await db.all(
    sql`SELECT record FROM people ORDER BY record ->> 'name' COLLATE NOCASE`,
  );
  return rows.map(recordOf);
}
