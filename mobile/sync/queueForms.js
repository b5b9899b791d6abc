// How forms get into the outbox.
import { isEditable, isReport } from "@handrail/core/forms.js";
import { scoreForm } from "@handrail/core/scoring.js";
import { checkSubmission } from "@handrail/core/submission.js";
import { findForm, listEditedForms } from "../database/formReads.js";
import { detailsOf, insertForm, saveStatus, saveStep, setFlags } from "../database/forms.js";
import { replaceFormItem } from "../database/outbox.js";
import { takeLostForms } from "../database/serverCopies.js";
import { findTemplateOf } from "../database/templates.js";
import { holdUploadsOf } from "../database/uploads.js";
import { stepsOf } from "../utils/editorSteps.js";

async function queueForm(tx, { newId }, form) {
  const { id, templateId, templateVersion, baseRevision, answers, photos } = form;
  const { createdAt, updatedAt, submittedAt } = form;
  await replaceFormItem(tx, {
    id: newId(),
    entityId: id,
    label: form.templateName,
    isQuiet: isEditable(form),
    payload: {
      status: isEditable(form) ? "draft" : "submitted",
      templateId,
      templateVersion,
      baseRevision,
      createdAt,
      updatedAt,
      submittedAt,
      ...detailsOf(form),
      answers,
      photos,
    },
  });
  await setFlags(tx, id, { isEdited: false });
}

/** Gives the new draft's id. */
export async function startDraft({ commit, clock, newId }, { template, siteId }) {
  const now = clock.now();
  const form = {
    id: newId(),
    templateId: template.id,
    templateVersion: template.version,
    templateName: template.name,
    kind: template.kind,
    siteId,
    occurredAt: isReport(template) ? now : null,
    createdAt: now,
    updatedAt: now,
  };
  await commit((tx) => insertForm(tx, form));
  return form.id;
}

export async function backUpDrafts(tx, workspace) {
  for (const { id } of await listEditedForms(tx)) {
    await queueForm(tx, workspace, await findForm(tx, id));
  }
}

/** Queues a form as it is saved, if it is complete. Gives its problems, or null once it is queued. */
export async function submitForm(tx, workspace, id) {
  const draft = await findForm(tx, id);
  if (!isEditable(draft)) return null;

  const now = workspace.clock.now();
  const template = await findTemplateOf(tx, draft);
  const { isValid, problems, answers } = checkSubmission(draft, template, { now });
  if (!isValid) return problems;

  const form = {
    ...draft,
    ...scoreForm(template, answers),
    answers,
    status: "queued",
    submittedAt: now,
  };
  await saveStatus(tx, form);
  await setFlags(tx, id, { isOpen: false });
  // If it is returned, it opens at its first failed answer, or else at the start.
  const failedStep = stepsOf(template).findIndex(
    (step) => step.question === form.failedQuestions[0],
  );
  await saveStep(tx, id, Math.max(failedStep, 0));
  await queueForm(tx, workspace, form);
  return null;
}

/** The form is only hidden until the server answers, since it may have been submitted after all. */
export function deleteForm({ commit, newId }, { id, templateName }) {
  return commit(async (tx) => {
    await setFlags(tx, id, { isHidden: true, isEdited: false, isOpen: false });
    await replaceFormItem(tx, {
      id: newId(),
      entityId: id,
      op: "delete",
      label: `Deleting ${templateName}`,
      isQuiet: true,
    });
  });
}

/** A server that was restored from a backup gets back the forms that it has lost. */
export async function resendLostForms(tx, workspace) {
  for (const { id } of await takeLostForms(tx)) {
    const lost = await findForm(tx, id);
    if (!lost) continue;
    const form = { ...lost, status: isEditable(lost) ? "draft" : "queued", baseRevision: 0 };
    await saveStatus(tx, form);
    await holdUploadsOf(tx, id);
    await queueForm(tx, workspace, form);
  }
}
