import { sql } from "../database/sql.js";
import { lockOn } from "../database/transaction.js";

/** Locks the item's record and notes the item as accepted. Gives false if it already was. */
export async function claimItem(db, item) {
  const receipt = await db.first(sql`
    INSERT INTO outbox_receipts (item_id, entity_id)
    SELECT ${item.id}, ${item.entityId} FROM ${lockOn(item.entityId)}
    ON CONFLICT DO NOTHING
    RETURNING item_id`);
  return receipt !== null;
}
