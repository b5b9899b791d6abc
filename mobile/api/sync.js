import { SECOND } from "@handrail/core/dates.js";
import { SILENCE_LIMIT } from "./client.js";
import { noAnswer } from "./errors.js";

/** Gives the item's record. Only a reply that names the item counts as its acceptance. */
export async function sendItem(api, { id, entity, entityId, op, payload }) {
  const reply = await api.post("/sync/outbox", { id, entity, entityId, op, payload });
  if (reply?.id !== id) throw noAnswer();
  return reply.record;
}

export async function fetchChanges(api, { since, epoch, wait, signal }) {
  const patience = wait * SECOND + SILENCE_LIMIT;
  const page = await api.get("/changes", { since, epoch, wait }, { signal, patience });
  if (!Array.isArray(page?.changes)) throw noAnswer();
  return page;
}
