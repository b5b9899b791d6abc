import { maySeeForm } from "@handrail/core/permissions.js";
import { notFound } from "../common/errors.js";
import { REVIEWERS } from "../database/transaction.js";
import { findForm } from "./forms.repository.js";

/** Locks a submitted form for a change. One that the user may not see is not found. */
export async function lockForm(tx, user, id) {
  await tx.lock(id);
  const form = await findForm(tx, user.orgId, id);
  if (!form || !maySeeForm(user, form)) throw notFound("form");
  return form;
}

export const announceForm = (tx, form) => tx.announce("form", form.id, [form.authorId, REVIEWERS]);
