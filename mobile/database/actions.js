// The table holds only the server's copies. What was raised or moved offline is read from the
// outbox and laid over them, so a pull has nothing unsent to overwrite.
import { mayMove } from "@handrail/core/actions.js";
import sql from "sql-template-tag";
import { json, recordOf } from "./json.js";
import { listItemsOf } from "./outbox.js";

export async function receiveAction(db, id, record) {
  if (!record) return db.run(sql`DELETE FROM actions WHERE id = ${id}`);
  return db.run(sql`
    INSERT INTO actions VALUES (${id}, ${record.status}, ${record.changeNumber}, ${json(record)})
    ON CONFLICT (id) DO UPDATE
    SET status = excluded.status, change_number = excluded.change_number, record = excluded.record
    WHERE excluded.change_number >= COALESCE(actions.change_number, 0)`);
}

function asRaised({ entityId, payload }, user) {
  const { assigneeId, dueDate, photos, createdAt } = payload;
  const event = { id: entityId, type: "raised", userId: user.id, assigneeId, dueDate, photos };
  return {
    ...payload,
    id: entityId,
    assignerId: user.id,
    status: "open",
    isUnsent: true,
    history: [{ ...event, at: createdAt, isUnsent: true }],
  };
}

function withMove(action, move, user) {
  const fits = mayMove(user, action, move.toStatus);
  const event = { ...move, type: fits ? "moved" : "overtaken", userId: user.id, isUnsent: true };
  const status = fits ? move.toStatus : action.status;
  return { ...action, status, isUnsent: true, history: [...action.history, event] };
}

async function listWithUnsent(db, user, condition) {
  const rows = await db.all(sql`SELECT record FROM actions WHERE ${condition}`);
  const actions = new Map(rows.map(recordOf).map((action) => [action.id, action]));

  for (const item of await listItemsOf(db, "action")) {
    if (!actions.has(item.entityId)) actions.set(item.entityId, asRaised(item, user));
  }
  for (const { entityId, payload: move } of await listItemsOf(db, "actionEvent")) {
    const action = actions.get(entityId);
    const isMissing = action && !action.history.some((event) => event.id === move.id);
    if (isMissing) actions.set(entityId, withMove(action, move, user));
  }
  return [...actions.values()].sort((first, second) => first.dueDate.localeCompare(second.dueDate));
}

/** The actions that the user raised or was given, soonest due first. */
export async function listOwnActions(db, user, statuses) {
  const condition = sql`
    status IN (SELECT value FROM json_each(${json(statuses)})) OR id IN (SELECT entity_id FROM outbox)`;
  const actions = await listWithUnsent(db, user, condition);
  return actions.filter((action) => statuses.includes(action.status));
}

export async function findOwnAction(db, user, id) {
  const actions = await listWithUnsent(db, user, sql`id = ${id}`);
  return actions.find((action) => action.id === id) ?? null;
}

export async function listOwnActionsOfForm(db, user, formId) {
  const actions = await listWithUnsent(db, user, sql`record ->> 'formId' = ${formId}`);
  return actions.filter((action) => action.formId === formId);
}

/** An action that has not left yet goes as confidential once its report is marked so. */
export const markUnsentActionsConfidential = (db, formId) =>
  db.run(sql`
    UPDATE outbox SET payload = json_set(payload, '$.confidential', json('true'))
    WHERE entity = 'action' AND payload ->> 'formId' = ${formId}`);
