import { addTime } from "@handrail/core/dates.js";
import { isEditable } from "@handrail/core/forms.js";
import { markUnsentActionsConfidential } from "../database/actions.js";
import { findForm } from "../database/formReads.js";
import {
  markEdited,
  saveAnswer,
  saveDetails,
  savePhotos,
  saveStep,
  setFlags,
} from "../database/forms.js";
import { adoptServerCopy } from "../database/serverCopies.js";
import { findTemplateOf } from "../database/templates.js";
import { addUpload, findUpload, removeUpload } from "../database/uploads.js";
import { createAutosave } from "./autosave.js";
import { backUpDrafts, submitForm } from "./queueForms.js";
import { keepPhotoFile } from "./queueWork.js";

/** Opens a draft for editing. Gives null for a form that is gone or can no longer be edited. */
export function openDraft(workspace, id) {
  return workspace.db.write(async (tx) => {
    const form = await findForm(tx, id);
    const template = form && (await findTemplateOf(tx, form));
    if (!template || !isEditable(form)) return null;
    await setFlags(tx, id, { isOpen: true });
    return createDraft(workspace, form, template);
  });
}

/** A form in the editor. Each change shows at once, and is saved without being waited for. */
function createDraft(workspace, opened, template) {
  const { id } = opened;
  const listeners = new Set();
  let state = { form: opened, isUnsaved: false };
  // Once a draft is being submitted or has been closed, a late GPS fix or timer must not edit it.
  let isLocked = false;

  function show(changes) {
    state = { ...state, ...changes };
    for (const listener of listeners) listener();
  }

  const autosave = createAutosave(workspace.db, (isUnsaved) => {
    if (isUnsaved !== state.isUnsaved) show({ isUnsaved });
  });

  /** `saves` names each write, so that a later write of the same thing can replace it. */
  function edit(changes, saves) {
    if (isLocked) return Promise.resolve();
    // An edit is always later than the last one, even if the clock has been put back since.
    const [, updatedAt] = [workspace.clock.now(), addTime(state.form.updatedAt, 1)].sort();
    show({ form: { ...state.form, ...changes, updatedAt } });
    return autosave.save({ ...saves, edited: (tx) => markEdited(tx, id, updatedAt) });
  }

  const answerTo = (questionId) =>
    state.form.answers.find((each) => each.questionId === questionId);

  function setAnswer(questionId, changes) {
    const earlier = answerTo(questionId);
    const answer = {
      ...(earlier ?? { id: workspace.newId(), questionId, value: "", note: "" }),
      ...changes,
    };
    const answers = [...state.form.answers.filter((each) => each !== earlier), answer];
    return edit({ answers }, { [questionId]: (tx) => saveAnswer(tx, id, answer) });
  }

  function setDetails(changes) {
    const form = { ...state.form, ...changes };
    return edit(changes, {
      async details(tx) {
        await saveDetails(tx, form);
        if (form.confidential) await markUnsentActionsConfidential(tx, id);
      },
    });
  }

  const setPhotos = (photos, saves) =>
    edit({ photos }, { ...saves, photos: (tx) => savePhotos(tx, { id, photos }) });

  /** Without a `questionId`, the photo is of the form as a whole. */
  async function addPhoto({ localUri, ...photo }, questionId) {
    const fileName = await keepPhotoFile(workspace, { id: photo.id, localUri });
    if (questionId && !answerTo(questionId)) setAnswer(questionId, {});
    const parent = questionId
      ? { parentType: "answer", parentId: answerTo(questionId).id }
      : { parentType: "form", parentId: id };
    await setPhotos([...state.form.photos, { ...photo, ...parent }], {
      [photo.id]: (tx) => addUpload(tx, { id: photo.id, recordId: id, fileName }),
    });
    workspace.emit("changed");
  }

  const annotatePhoto = (photoId, annotations) =>
    setPhotos(
      state.form.photos.map((each) => (each.id === photoId ? { ...each, annotations } : each)),
    );

  const removePhoto = (photoId) =>
    setPhotos(
      state.form.photos.filter((each) => each.id !== photoId),
      {
        async [photoId](tx) {
          // A returned form's earlier submission may still be waiting for this photo.
          const isAwaited =
            opened.revision > 0 && (await findUpload(tx, photoId))?.state !== "held";
          if (!isAwaited) await removeUpload(tx, photoId);
        },
      },
    );

  function goTo(step) {
    show({ form: { ...state.form, step } });
    return autosave.save({ step: (tx) => saveStep(tx, id, step) });
  }

  /** Gives the problems that stop it, or null once it is queued. Rejects if it cannot be saved. */
  async function submit() {
    isLocked = true;
    try {
      await autosave.flush();
      const problems = await workspace.commit((tx) => submitForm(tx, workspace, id));
      isLocked = problems === null;
      return problems;
    } catch (error) {
      isLocked = false;
      throw error;
    }
  }

  async function close() {
    isLocked = true;
    await autosave.flush();
    await workspace.commit(async (tx) => {
      await setFlags(tx, id, { isOpen: false });
      await backUpDrafts(tx, workspace);
      await adoptServerCopy(tx, id);
    });
  }

  return {
    id,
    template,
    /** A report that has been submitted as confidential stays so. */
    wasSentInConfidence: opened.revision > 0 && opened.confidential,
    current: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setAnswer,
    setDetails,
    addPhoto,
    annotatePhoto,
    removePhoto,
    goTo,
    saveAgain: () => autosave.save({}),
    submit,
    close,
  };
}
