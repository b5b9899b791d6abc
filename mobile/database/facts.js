// Single values: the organisation, the feed's cursor, the last sync, and what the camera is for.
import sql from "sql-template-tag";
import { json, recordOf } from "./json.js";

export async function readFact(db, name) {
  return recordOf(await db.first(sql`SELECT value AS record FROM facts WHERE name = ${name}`));
}

export const saveFact = (db, name, value) =>
  db.run(sql`INSERT OR REPLACE INTO facts VALUES (${name}, ${json(value)})`);
