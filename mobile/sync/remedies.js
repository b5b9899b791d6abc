// What a user can do about something in the outbox that will not go.
import { findForm, findServerCopy } from "../database/formReads.js";
import {
  insertForm,
  removeForm,
  replaceAnswers,
  savePhotos,
  saveStatus,
  setFlags,
} from "../database/forms.js";
import { addItem, listItemsOf, removeItem } from "../database/outbox.js";
import { adoptServerCopy } from "../database/serverCopies.js";
import {
  addUpload,
  findUpload,
  removeHeldUploadsOf,
  removeUpload,
  removeUploadsOfItem,
} from "../database/uploads.js";
import { backUpDrafts, deleteForm } from "./queueForms.js";

async function yieldToServer(tx, item) {
  const id = item.entityId;
  if (!(await findServerCopy(tx, id))) return removeForm(tx, id);
  await removeItem(tx, item.id);
  await removeHeldUploadsOf(tx, id);
  await setFlags(tx, id, { isEdited: false, isOpen: false });
  return adoptServerCopy(tx, id);
}

async function copyAsDraft(tx, { clock, newId }, form) {
  const id = newId();
  const answers = form.answers.map((answer) => ({ ...answer, id: newId() }));
  const newIds = new Map(form.answers.map((answer, index) => [answer.id, answers[index].id]));

  const photos = [];
  for (const photo of form.photos) {
    // A photo from another phone keeps its id, by which the server finds the file that it has.
    const upload = await findUpload(tx, photo.id);
    const photoId = upload ? newId() : photo.id;
    if (upload) await addUpload(tx, { id: photoId, recordId: id, fileName: upload.fileName });
    photos.push({ ...photo, id: photoId, parentId: newIds.get(photo.parentId) ?? id });
  }

  await insertForm(tx, { ...form, id, createdAt: clock.now(), updatedAt: clock.now() });
  await replaceAnswers(tx, id, answers);
  await savePhotos(tx, { id, photos });
  await setFlags(tx, id, { isEdited: true });
  return id;
}

export const discardMine = (workspace, item) => workspace.commit((tx) => yieldToServer(tx, item));

/** Gives the new draft's id. */
export function keepMineAsDraft(workspace, item) {
  return workspace.commit(async (tx) => {
    const id = await copyAsDraft(tx, workspace, await findForm(tx, item.entityId));
    await yieldToServer(tx, item);
    await backUpDrafts(tx, workspace);
    return id;
  });
}

/** Turns a submission that the server refused back into a draft, so that it can be put right. */
export function takeBack(workspace, item) {
  return workspace.commit(async (tx) => {
    const form = await findForm(tx, item.entityId);
    await saveStatus(tx, { ...form, status: form.baseRevision > 0 ? "returned" : "draft" });
    await setFlags(tx, form.id, { isEdited: true });
    await backUpDrafts(tx, workspace);
  });
}

/** Deleting a resubmission gives up only the edits, because the form itself is on record. */
export async function deleteItem(workspace, item) {
  const form =
    item.entity === "form" && (await workspace.db.read((db) => findForm(db, item.entityId)));
  if (form) return form.revision > 0 ? discardMine(workspace, item) : deleteForm(workspace, form);
  return workspace.commit(async (tx) => {
    // An action that is never raised takes its moves with it.
    const moves = item.entity === "action" ? await listItemsOf(tx, "actionEvent") : [];
    for (const { id } of [item, ...moves.filter((move) => move.entityId === item.entityId)]) {
      await removeUploadsOfItem(tx, id);
      await removeItem(tx, id);
    }
  });
}

/** Gives up on a photo, and tells the server so that reviewers stop waiting for it. */
export function goOnWithoutPhoto({ commit, newId }, upload) {
  return commit(async (tx) => {
    await removeUpload(tx, upload.id);
    await addItem(tx, {
      id: newId(),
      entity: "photo",
      entityId: upload.id,
      op: "delete",
      label: upload.label,
      isQuiet: true,
    });
  });
}
