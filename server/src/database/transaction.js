import { join, raw } from "sql-template-tag";
import { queriesOn } from "./queries.js";
import { json, sql } from "./sql.js";

/** Every phone in the organisation holds the record. */
export const EVERYONE = "everyone";
/** Supervisors and up do not hold the record, but refresh what they have on screen. */
export const REVIEWERS = "reviewers";

export const lockOn = (id) => sql`pg_advisory_xact_lock(hashtextextended(${id}, 0))`;

export function createTransaction(client, orgId) {
  const queries = queriesOn(client);
  const changes = new Map();

  /** Makes other writers of a record wait. It works for one that does not exist yet, too. */
  const lock = (id) => queries.run(sql`SELECT ${lockOn(id)}`);

  /** Sends the writes that `collect(db)` makes as one statement. None may need another's result. */
  function together(collect) {
    const writes = [];
    collect({ run: (statement) => writes.push(statement) });
    const parts = writes.map((statement, index) => sql`${raw(`write_${index}`)} AS (${statement})`);
    return queries.run(sql`WITH ${join(parts)} SELECT`);
  }

  /** Puts a record in the change feed of each audience: a user's id, EVERYONE or REVIEWERS. */
  function announce(entity, entityId, audiences) {
    for (const audience of audiences) {
      changes.set(`${entity} ${entityId} ${audience}`, { entity, entityId, audience });
    }
  }

  // Both statements go in one message, so the organisation's counter is not held locked across a
  // round trip. Such a message cannot carry parameters, hence the escaping.
  async function commit() {
    const values = [orgId, json([...changes.values()])].map((text) => client.escapeLiteral(text));
    const [recorded] = await client.query(
      `SELECT record_changes(${values.join(", ")}) AS number; COMMIT`,
    );
    return recorded.rows[0].number;
  }

  return { tx: { ...queries, lock, together, announce }, commit };
}
