import sql from "sql-template-tag";
import { json } from "./json.js";
import { failureColumns, isDue } from "./retries.js";

const ITEM_COLUMNS = sql`
  id, entity, entity_id AS entityId, op, label, is_quiet AS isQuiet, state, attempts,
  next_try_at AS nextTryAt, last_error AS lastError`;

const withPayload = (row) => row && { ...row, payload: JSON.parse(row.payload) };

export const addItem = (
  db,
  { op = "upsert", isQuiet = false, payload = null, position = null, ...item },
) =>
  db.run(sql`
    INSERT INTO outbox (position, id, entity, entity_id, op, label, is_quiet, payload)
    VALUES (${position}, ${item.id}, ${item.entity}, ${item.entityId}, ${op}, ${item.label},
            ${isQuiet}, ${json(payload)})`);

/** A form has one item at a time. A new one takes the old one's place, ahead of its follow-ups. */
export async function replaceFormItem(db, item) {
  const replaced = await db.all(sql`
    DELETE FROM outbox WHERE entity = 'form' AND entity_id = ${item.entityId} RETURNING position`);
  await addItem(db, { ...item, entity: "form", position: replaced[0]?.position });
}

/** The oldest item that may go now. An item never overtakes an earlier one of its own record. */
export async function findNextItem(db, now) {
  const row = await db.first(sql`
    SELECT ${ITEM_COLUMNS}, payload FROM outbox
    WHERE state = 'waiting' AND ${isDue(now)}
      AND NOT EXISTS (
        SELECT 1 FROM outbox AS earlier
        WHERE earlier.entity_id = outbox.entity_id AND earlier.position < outbox.position
      )
    ORDER BY position
    LIMIT 1`);
  return withPayload(row);
}

/** What the user is shown: everything but housekeeping that is going well. */
export const listShownItems = (db) =>
  db.all(
    sql`SELECT ${ITEM_COLUMNS} FROM outbox WHERE NOT is_quiet OR state <> 'waiting' ORDER BY position`,
  );

export async function listItemsOf(db, entity) {
  const rows = await db.all(sql`
    SELECT ${ITEM_COLUMNS}, payload FROM outbox WHERE entity = ${entity} ORDER BY position`);
  return rows.map(withPayload);
}

export const countUnsent = (db) =>
  db.first(sql`
    SELECT (SELECT count(*) FROM outbox WHERE state = 'waiting' AND NOT is_quiet) AS items,
           (SELECT count(*) FROM uploads WHERE state = 'pending') AS photos,
           (SELECT count(*) FROM outbox WHERE state <> 'waiting')
             + (SELECT count(*) FROM uploads WHERE state = 'failed') AS problems`);

export const recordItemFailure = (db, id, { state, ...failure }) =>
  db.run(sql`UPDATE outbox SET state = ${state}, ${failureColumns(failure)} WHERE id = ${id}`);

export const retryItem = (db, id) =>
  db.run(
    sql`UPDATE outbox SET state = 'waiting', attempts = 0, last_error = NULL WHERE id = ${id}`,
  );

export const removeItem = (db, id) => db.run(sql`DELETE FROM outbox WHERE id = ${id}`);
