import { isEditable } from "@handrail/core/forms.js";
import { formatPercent, resultLabel } from "@handrail/core/scoring.js";
import { countOf } from "@handrail/core/text.js";

function submission(entry) {
  const verb = entry.revision > 1 ? "Submitted again" : "Submitted";
  return entry.score === null
    ? verb
    : `${verb}: ${resultLabel(entry)}, ${formatPercent(entry.score)}`;
}

/** What an entry in a form's history says, on screen and in the PDF. */
export function describeHistoryEntry(entry) {
  switch (entry.type) {
    case "submitted":
      return submission(entry);
    case "signed_off":
      return entry.photosMissing
        ? `Signed off with ${countOf(entry.photosMissing, "photo")} still to come`
        : "Signed off";
    case "closed":
      return entry.unverifiedActions
        ? `Closed with ${countOf(entry.unverifiedActions, "action")} not verified`
        : "Closed";
    case "reopened":
      return "Reopened by a new reporting duty";
    case "acknowledged":
      return "Acknowledged";
    default:
      return "Returned";
  }
}

/** Only forms on this phone have a sync state. Such a draft may have changed since it was scored. */
export const isOwnDraft = (form) => isEditable(form) && form.syncState !== undefined;

export const lastReturnOf = (form) =>
  form.status === "returned" ? form.history.findLast((entry) => entry.type === "returned") : null;
