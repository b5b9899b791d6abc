import { readFact, saveFact } from "../database/facts.js";
import { findOpenForm } from "../database/formReads.js";
import { openDraft } from "./draft.js";

export const toNewPhoto = ({ newId }, { uri, width, height }) => ({
  id: newId(),
  localUri: uri,
  width,
  height,
  annotations: [],
});

/** Android may kill the app behind the camera, so what the photo is for is stored beforehand. */
export const rememberPhotoTarget = ({ db }, target) =>
  db.write((tx) => saveFact(tx, "photoTarget", target));

/** Gives the id of the draft that was open when the app was killed, with any photo recovered. */
export async function recoverOpenDraft(workspace, camera) {
  const form = await workspace.db.read(findOpenForm);
  if (!form) return null;

  const target = await workspace.db.read((db) => readFact(db, "photoTarget"));
  const picked = target?.formId === form.id && (await camera.recoverPhoto());
  if (picked) {
    const draft = await openDraft(workspace, form.id);
    await draft.addPhoto(toNewPhoto(workspace, picked), target.questionId);
  }
  return form.id;
}
