import { randomUUID } from "node:crypto";
import { allActionPhotos } from "@handrail/core/actions.js";
import { earliest } from "@handrail/core/dates.js";
import { LIMITS } from "@handrail/core/limits.js";
import { REVIEWERS } from "../database/transaction.js";
import { recordUses } from "../media/media.repository.js";
import { insertActionEvent } from "./actions.repository.js";

export const announceAction = (tx, action) =>
  tx.announce("action", action.id, [action.assigneeId, action.assignerId, REVIEWERS]);

/** Adds an event to an action that has just been saved. Photos past its limit are left out. */
export async function addToHistory(tx, action, { photos = [], at, ...event }) {
  const room = LIMITS.photosPerAction - allActionPhotos(action).length;
  const accepted = photos.slice(0, room);
  await insertActionEvent(tx, action, {
    id: randomUUID(),
    comment: "",
    ...event,
    at: earliest(at, action.updatedAt),
    photos: accepted,
    refusedPhotoIds: photos.slice(room).map((photo) => photo.id),
  });
  await recordUses(tx, accepted, { uploaderId: event.userId, entity: "action", id: action.id });
  announceAction(tx, action);
}
