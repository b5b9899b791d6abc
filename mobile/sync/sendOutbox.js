import { LIMITS } from "@handrail/core/limits.js";
import { sendItem } from "../api/sync.js";
import { receiveAction } from "../database/actions.js";
import { removeForm, setFlags } from "../database/forms.js";
import { saveNotice } from "../database/notices.js";
import { findNextItem, recordItemFailure, removeItem } from "../database/outbox.js";
import { receiveForm } from "../database/serverCopies.js";
import { recordUploadFailure, releaseUploads } from "../database/uploads.js";
import { sortFailure } from "./failures.js";

const STATE_AFTER = { conflict: "conflict", refused: "failed" };

const ONE_PHOTO_TOO_MANY = {
  state: "failed",
  code: "no_room",
  message: `The action already has ${LIMITS.photosPerAction} photos, so this one was left out.`,
  nextTryAt: null,
};

async function receiveRecord(tx, userId, item, record) {
  const isOwnForm =
    item.entity === "form" || (item.entity === "followUp" && record?.authorId === userId);
  if (isOwnForm) await receiveForm(tx, item.entityId, record);

  if (item.entity === "action" || item.entity === "actionEvent") {
    const isOwnAction = [record?.assigneeId, record?.assignerId].includes(userId);
    await receiveAction(tx, item.entityId, isOwnAction ? record : null);
    const refusedIds = record?.history.flatMap((event) => event.refusedPhotoIds) ?? [];
    for (const id of refusedIds) await recordUploadFailure(tx, id, ONE_PHOTO_TOO_MANY);
  }
}

function accept({ db, userId }, item, record) {
  return db.write(async (tx) => {
    await removeItem(tx, item.id);
    if (item.entity === "form" && item.op === "delete") return removeForm(tx, item.entityId);
    await releaseUploads(tx, item.payload?.photos ?? [], item.label);
    return receiveRecord(tx, userId, item, record);
  });
}

/** A form that the user deleted had reached the server after all. */
async function bringBack({ db, push, clock }, item, record) {
  const notice = {
    id: item.id,
    title: `Not deleted: ${record.templateName}`,
    body: "It had already been submitted, so it is back among your forms.",
    entity: "form",
    entityId: item.entityId,
    read: false,
    createdAt: clock.now(),
  };
  await db.write(async (tx) => {
    await removeItem(tx, item.id);
    await setFlags(tx, item.entityId, { isHidden: false });
    await receiveForm(tx, item.entityId, record);
    await saveNotice(tx, notice);
  });
  await push.show(notice);
}

async function recordFailure(workspace, item, error) {
  const failure = sortFailure(error, { attempts: item.attempts, now: workspace.clock.now() });
  if (failure.kind === "conflict" && item.op === "delete") {
    await bringBack(workspace, item, error.record);
    return failure;
  }
  await workspace.db.write(async (tx) => {
    await recordItemFailure(tx, item.id, {
      ...failure,
      state: STATE_AFTER[failure.kind] ?? "waiting",
    });
    if (failure.kind === "conflict") await receiveRecord(tx, workspace.userId, item, error.record);
  });
  return failure;
}

/** Sends the oldest item that is due. Gives null if there is none, and else `{ failure }`. */
export async function sendNextItem(workspace) {
  const item = await workspace.db.read((db) => findNextItem(db, workspace.clock.now()));
  if (!item) return null;
  try {
    await accept(workspace, item, await sendItem(workspace.api, item));
    return { failure: null };
  } catch (error) {
    return { failure: await recordFailure(workspace, item, error) };
  }
}
