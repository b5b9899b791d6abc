// A notice shows on a locked screen and travels by e-mail. So one about a form names only its
// site and kind, and never quotes what anyone wrote about it.
import { KINDS } from "@handrail/core/forms.js";
import { DateTime } from "luxon";

const subjectOf = (form) => `${KINDS[form.kind].toLowerCase()} at ${form.siteName}`;

const aboutForm = (form, heading, body) => ({
  entity: "form",
  entityId: form.id,
  title: `${heading}: ${subjectOf(form)}`,
  body,
});

function urgencyOf(form, assessment) {
  if (assessment.openDuties.length > 0) return "It may be reportable, and a deadline is running.";
  return form.criticalFail ? "A critical question failed." : "Its severity is high.";
}

export const urgentNotice = (form, assessment) => ({
  ...aboutForm(form, "Urgent", `${urgencyOf(form, assessment)} Read it and acknowledge it.`),
  urgent: true,
});

export const secondAlertNotice = (form, minutes) => ({
  ...aboutForm(form, "Still urgent", `Nobody has acknowledged it in ${minutes} minutes.`),
  urgent: true,
});

export const signedOffNotice = (form, reviewer) =>
  aboutForm(form, "Signed off", `${reviewer.name} signed off your form.`);

export const returnedNotice = (form, reviewer) =>
  aboutForm(form, "Returned", `${reviewer.name} returned your form with a comment.`);

export const closedNotice = (form, manager) =>
  aboutForm(form, "Closed", `${manager.name} closed your report.`);

function aboutAction(action, title) {
  const due = DateTime.fromISO(action.dueDate, { locale: "en-GB" }).toFormat("d MMMM yyyy");
  const subject = action.confidential ? "A confidential action" : action.title;
  return {
    entity: "action",
    entityId: action.id,
    title,
    body: `${subject}\nAt ${action.siteName}, due ${due}.`,
  };
}

export const assignedNotice = (action, assigner) =>
  aboutAction(action, `${assigner.name} assigned you an action`);

export const rescheduledNotice = (action, overseer) =>
  aboutAction(action, `${overseer.name} changed your action's due date`);

export const doneNotice = (action, assignee) =>
  aboutAction(action, `${assignee.name} finished an action for you to verify`);

export const reopenedNotice = (action, overseer) =>
  aboutAction(action, `${overseer.name} reopened your action`);
